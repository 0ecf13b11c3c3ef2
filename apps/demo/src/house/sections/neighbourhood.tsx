import { MINUTE_MS } from '@smart-lock/protocol';
import { Footprints, Hourglass, House, RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';
import type { PhoneChange } from '../../changes';
import { BLUETOOTH_RANGE_M, distanceHome, signalAt } from '../../geography';
import type { PhoneView } from '../../view';
import { Button, Choice, Section } from '../controls';
import { SitePlan } from '../drawings/map';
import { changePhone, setClock, touchPhone, worldNow } from '../store';

function whereabouts({ spot }: PhoneView): string {
  const metres = Math.round(distanceHome(spot));
  const place = metres === 0 ? 'At the door' : `${metres} m from home`;
  return `${place} · ${metres < BLUETOOTH_RANGE_M ? `${signalAt(spot)} dBm` : 'out of range'}`;
}

export function Neighbourhood({ phone }: { phone: PhoneView }): ReactElement {
  const change = (what: PhoneChange): void => changePhone(phone.id, what);
  return (
    <Section
      title={`Where ${phone.name} is`}
      actions={
        <p className="mono soft" role="status">
          {whereabouts(phone)}
        </p>
      }
    >
      <div className="panel">
        <SitePlan phone={phone} onWalk={(spot) => change({ spot })} />
        <div className="tools">
          <Button icon={Footprints} onClick={() => change({ place: 'away' })}>
            Leave
          </Button>
          <Button icon={Hourglass} onClick={() => setClock(worldNow() + 6 * MINUTE_MS)}>
            Wait six minutes
          </Button>
          <Button icon={House} onClick={() => change({ place: 'door' })}>
            Come home
          </Button>
          <Button icon={RefreshCw} onClick={() => touchPhone(phone.id, { kind: 'backgroundRefresh' })}>
            Background refresh
          </Button>
        </div>
        <div className="permissions">
          <Choice
            label="GPS"
            value={phone.gps}
            options={{ good: 'Good', weak: 'Weak', drifting: 'Drifting' }}
            onChange={(gps) => change({ gps })}
          />
          <Choice
            label="Location permission"
            value={phone.location}
            options={{ undetermined: 'Ask', denied: 'Never', foreground: 'While using', always: 'Always' }}
            onChange={(location) => change({ location })}
          />
          <Choice
            label="Bluetooth"
            value={phone.bluetooth}
            options={{ on: 'On', off: 'Off', denied: 'Denied' }}
            onChange={(bluetooth) => change({ bluetooth })}
          />
          <Choice
            label="Notification permission"
            value={phone.notifications}
            options={{ undetermined: 'Ask', denied: 'Denied', granted: 'Allowed' }}
            onChange={(notifications) => change({ notifications })}
          />
        </div>
      </div>
    </Section>
  );
}
