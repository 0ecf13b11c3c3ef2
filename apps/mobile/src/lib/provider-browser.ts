import { parse } from 'expo-linking';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { scheme } from '../../identifiers.json';

export const RETURN_TO: 'app' | 'web' = 'app';

/** Shows a provider's sign-in page, which ends on the `signin-callback` screen unless the user closes it. */
export async function visitProvider(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, `${scheme}://signin-callback`);
  // Android opens the returning link by itself. iOS gives it to this call alone.
  if (result.type === 'success' && Platform.OS === 'ios') {
    router.replace({ pathname: '/signin-callback', params: parse(result.url).queryParams ?? {} });
  }
}
