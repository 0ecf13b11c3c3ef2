import { PhoneError } from '@smart-lock/app-core';
import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { toast, toastError } from '../ui';

/** Most desktop browsers have no share sheet. */
export const canShare = Platform.OS !== 'web' || 'share' in navigator;

export async function shareText(message: string): Promise<void> {
  // A browser rejects when the user closes the sheet.
  await Share.share({ message }).catch(() => undefined);
}

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast('Copied');
  else toastError(new PhoneError('clipboard', "Couldn't copy. Select the text and copy it by hand."));
}
