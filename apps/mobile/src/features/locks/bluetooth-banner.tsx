import { bluetoothAdvice } from '@smart-lock/app-core';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { Banner } from '../../ui';

/** Says why Bluetooth cannot be used, with the button that mends it. */
export function BluetoothBanner(): ReactElement | null {
  const status = usePhone((state) => state.bluetooth);
  const advice = bluetoothAdvice(status);
  if (advice === null) return null;
  const action =
    status === 'undetermined'
      ? { label: 'Allow Bluetooth', onPress: () => phone.permissions.requestBluetooth() }
      : { label: 'Open settings', onPress: () => phone.permissions.openSettings() };
  return (
    <Banner
      tone="open"
      icon={BluetoothOff}
      message={advice}
      action={status === 'unsupported' ? undefined : action}
    />
  );
}
