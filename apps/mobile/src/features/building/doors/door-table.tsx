import { describeWindows } from '@smart-lock/access';
import type { SiteDoor } from '@smart-lock/api';
import { describeAge, lockView } from '@smart-lock/app-core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useNow, usePhoneState } from '../../../lib/use-phone';
import { counted } from '../../../lib/words';
import { Column, DOOR_STATES, DoorSymbol, IconButton, Inline, Row, Tag, Text } from '../../../ui';
import { LinkCell } from '../parts/link-cell';
import { Records } from '../parts/records';

export function describeDoors(doors: SiteDoor[]): string {
  const waiting = doors.filter((door) => door.hoursPending || door.lockdownPending).length;
  return counted(doors.length, 'door') + (waiting > 0 ? ` · ${waiting} yet to confirm a change` : '');
}

function describeHours({ type, thirdParty, openingHours }: SiteDoor): string {
  if (type !== 'access' || thirdParty) return '—';
  return openingHours.length > 0 ? describeWindows(openingHours) : 'None';
}

function DoorTags({ door }: { door: SiteDoor }): ReactElement {
  return (
    <Inline wrap gap="xs">
      {door.doorOpen && <Tag label="Door open" tone="open" />}
      {door.lockdownPending && <Tag label={door.lockdown ? 'Lockdown pending' : 'Lifting pending'} tone="open" />}
      {door.lockdown && !door.lockdownPending && <Tag label="In lockdown" tone="danger" />}
      {door.hoursPending && <Tag label="Hours pending" tone="open" />}
    </Inline>
  );
}

interface DoorTableProps {
  doors: SiteDoor[];
  onManage: (lockId: string) => void;
}

export function DoorTable({ doors, onManage }: DoorTableProps): ReactElement {
  const phoneState = usePhoneState();
  const now = useNow();
  // The live feed keeps the phone's own view of each lock fresher than this list.
  const items = doors.map((door) => {
    const view = lockView(phoneState, door.lockId);
    const stateAt = view ? view.stateAt : door.stateAt && Date.parse(door.stateAt);
    const batteryPct = view?.battery?.pct ?? door.batteryPct;
    return {
      ...door,
      state: view?.state ?? door.state,
      age: stateAt ? describeAge(stateAt, now) : 'Never heard',
      battery: batteryPct === null ? '—' : `${batteryPct}%`,
      isBatteryLow: view?.battery?.low ?? false,
    };
  });
  const manage = (door: SiteDoor): ReactElement => (
    <IconButton label={`Manage ${door.name}`} icon={SlidersHorizontal} onPress={() => onManage(door.lockId)} />
  );
  return (
    <Records
      label="Doors"
      items={items}
      keyOf={(door) => door.lockId}
      empty="No doors yet."
      columns={[
        {
          title: 'Door',
          flex: 1.6,
          cell: (door) => (
            <LinkCell href={`/locks/${door.lockId}`} title={door.name} start={<DoorSymbol state={door.state} size={36} />} />
          ),
        },
        {
          title: 'State',
          cell: ({ state, age }) => (
            <Column gap="none">
              <Text variant="strong" tone={DOOR_STATES[state].tone}>
                {DOOR_STATES[state].word}
              </Text>
              <Text variant="mono">{age}</Text>
            </Column>
          ),
        },
        {
          title: 'Battery',
          width: 80,
          cell: (door) => (
            <Text variant="mono" tone={door.isBatteryLow ? 'danger' : undefined}>
              {door.battery}
            </Text>
          ),
        },
        { title: 'Opening hours', flex: 1.5, cell: (door) => <Text variant="small">{describeHours(door)}</Text> },
        { title: 'Notices', flex: 1.4, cell: (door) => <DoorTags door={door} /> },
        { title: 'Manage', hideTitle: true, width: 44, cell: manage },
      ]}
      row={(door) => (
        <Row
          title={door.name}
          detail={`${DOOR_STATES[door.state].word} · ${door.age}`}
          start={<DoorSymbol state={door.state} size={36} />}
          href={`/locks/${door.lockId}`}
          end={manage(door)}
        >
          <DoorTags door={door} />
        </Row>
      )}
    />
  );
}
