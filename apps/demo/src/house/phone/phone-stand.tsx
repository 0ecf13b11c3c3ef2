import { Bluetooth, BluetoothOff, Plus, Wifi, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { BLUETOOTH_RANGE_M, distanceHome } from '../../geography';
import type { PhoneView } from '../../view';
import { Choice, IconButton, Switch } from '../controls';
import { addPhone, changePhone, showPhone, useHouse } from '../store';
import { timeOfDay, useNow } from '../time';
import { LockScreen, Notification } from './lock-screen';

function StatusBar({ phone }: { phone: PhoneView }): ReactElement {
  const Radio = phone.bluetooth === 'on' ? Bluetooth : BluetoothOff;
  const Internet = phone.internet ? Wifi : WifiOff;
  return (
    <div className="status-bar mono" aria-hidden>
      <span>{timeOfDay.format(useNow())}</span>
      <span className="earpiece" />
      <span>
        <Radio size={15} strokeWidth={1.5} />
        <Internet size={15} strokeWidth={1.5} />
      </span>
    </div>
  );
}

function Screen({ phones, phone }: { phones: PhoneView[]; phone: PhoneView }): ReactElement {
  const { phoneFace, links } = useHouse();
  const [latest] = phone.tray;
  return (
    <div className="screen">
      {/* Every phone keeps running while another is in the frame. The app learns which it is from its name. */}
      {phones.map(({ id, name }) => (
        <iframe
          key={`${id} ${links[id]?.serial}`}
          name={`phone-${id}`}
          title={name}
          src={links[id]?.path ?? '/app/'}
          allow="clipboard-write"
          inert={id !== phone.id || phoneFace !== 'app'}
        />
      ))}
      {phoneFace === 'outside' && <LockScreen phone={phone} />}
      {phoneFace === 'app' && latest && (
        <div className="banner" key={latest.id}>
          <Notification phoneId={phone.id} item={latest} />
        </div>
      )}
    </div>
  );
}

export function PhoneStand({ phones, phone }: { phones: PhoneView[]; phone: PhoneView }): ReactElement {
  const phoneFace = useHouse((state) => state.phoneFace);
  const waiting = phone.tray.length;
  return (
    <aside className="stand" aria-label="Phone">
      <div className="stand-head">
        <Choice
          label="Which phone"
          hideLabel
          value={phone.id}
          options={Object.fromEntries(phones.map(({ id, name }) => [id, phones.length > 1 ? id : name]))}
          onChange={showPhone}
        />
        <IconButton icon={Plus} label="Add a phone" onClick={() => void addPhone()} />
        <Choice
          label="What the phone shows"
          hideLabel
          value={phoneFace}
          options={{
            app: 'App',
            outside: <>Lock screen{waiting > 0 && <b className="badge">{waiting}</b>}</>,
          }}
          onChange={(face) => useHouse.setState({ phoneFace: face })}
        />
      </div>
      <div className="handset">
        <StatusBar phone={phone} />
        <Screen phones={phones} phone={phone} />
      </div>
      <div className="row spread">
        <Switch
          label="Near"
          on={distanceHome(phone.spot) < BLUETOOTH_RANGE_M}
          onChange={(near) => changePhone(phone.id, { place: near ? 'door' : 'away' })}
        />
        <Switch
          label="Bluetooth"
          on={phone.bluetooth === 'on'}
          onChange={(on) => changePhone(phone.id, { bluetooth: on ? 'on' : 'off' })}
        />
        <Switch
          label="Internet"
          on={phone.internet}
          onChange={(internet) => changePhone(phone.id, { internet })}
        />
      </div>
    </aside>
  );
}
