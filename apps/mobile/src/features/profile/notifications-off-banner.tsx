import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { Banner } from '../../ui';

export function NotificationsOffBanner(): ReactElement | null {
  const permission = usePhone((state) => state.notificationPermission);
  if (permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: 'Open settings', onPress: () => phone.permissions.openSettings() }
      : { label: 'Allow notifications', onPress: () => phone.permissions.requestNotifications() };
  return (
    <Banner tone="open" icon={BellOff} message="Notifications are off on this device." action={action} />
  );
}
