import type { SiteDoor } from '@smart-lock/api';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button, Column, EmptyState, Inline, Loaded, Row, Section, Text, useWide } from '../../../ui';
import { SiteScreen, type SiteProps } from '../parts/site-screen';
import { useSiteDoors } from '../queries';
import { SECTIONS } from '../sections';
import { AddDoorsSheet } from './add-doors-sheet';
import { DoorSheet } from './door-sheet';
import { DoorTable, describeDoors } from './door-table';
import { LockdownBanner, LockdownButton } from './lockdown';

function Doors({ site, doors }: SiteProps & { doors: SiteDoor[] }): ReactElement {
  const [adding, setAdding] = useState(false);
  const [managedId, setManagedId] = useState<string>();
  const managed = doors.find((door) => door.lockId === managedId);
  const add = { label: 'Add doors', icon: Plus, onPress: () => setAdding(true) };
  return (
    <Column>
      {doors.length === 0 ? (
        <EmptyState
          title="No doors yet"
          detail="Add the building's locks, give them to groups, then add or import the people."
        >
          <Inline>
            <Button kind="primary" {...add} />
          </Inline>
        </EmptyState>
      ) : (
        <>
          <LockdownBanner site={site} doors={doors} />
          <Inline wrap justify="space-between">
            <Text variant="mono">{describeDoors(doors)}</Text>
            <Inline wrap>
              <Button size="compact" {...add} />
              {doors.some((door) => !door.lockdown && !door.thirdParty) && <LockdownButton site={site} />}
            </Inline>
          </Inline>
          <DoorTable doors={doors} onManage={setManagedId} />
        </>
      )}
      {adding && <AddDoorsSheet site={site} doors={doors} onClose={() => setAdding(false)} />}
      {managed && <DoorSheet site={site} door={managed} onClose={() => setManagedId(undefined)} />}
    </Column>
  );
}

export function DoorsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSiteDoors(id);
  const wide = useWide();
  return (
    <SiteScreen title="Doors" back={wide ? undefined : '/sites'}>
      {(site) => (
        <>
          <Loaded query={query}>{(doors) => <Doors site={site} doors={doors} />}</Loaded>
          {!wide && (
            <Section title="Building" gap="none">
              {SECTIONS.slice(1).map(({ label, icon, path }) => (
                <Row key={label} title={label} icon={icon} href={`/sites/${id}${path}`} />
              ))}
            </Section>
          )}
        </>
      )}
    </SiteScreen>
  );
}
