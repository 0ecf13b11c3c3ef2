import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { Banner } from '../../ui';

/** Shows while offline, to say why something is disabled. `what` completes "Go online to …". */
export function NeedsInternet({ what }: { what: string }): ReactElement | null {
  if (usePhone((state) => state.online)) return null;
  return (
    <Banner
      tone="open"
      icon={CloudOff}
      message={`You are offline. Go online to ${what}.`}
      action={{ label: 'Try again', onPress: () => phone.locks.refresh() }}
    />
  );
}
