import type { LockView } from '@smart-lock/app-core';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import type { ReactElement } from 'react';
import { Banner } from '../../ui';

export function LowBatteryBanner({ view: { lock, battery } }: { view: LockView }): ReactElement | null {
  if (!battery?.low) return null;
  return (
    <Banner
      tone="open"
      icon={BatteryWarning}
      message={`Low battery: ${lock.name} is at ${battery.pct}%.`}
      detail={lock.role === 'guest' ? 'Let its owner know.' : 'Change the batteries soon.'}
    />
  );
}
