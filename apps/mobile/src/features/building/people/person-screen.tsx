import type { PersonDetail } from '@smart-lock/api';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../lib/queries';
import { phone } from '../../../platform/phone';
import { Button, Column, confirm, Inline, Loaded, Row, Section, Tag, Text } from '../../../ui';
import { DoorStatusLine } from '../../sharing/door-status';
import { SiteScreen, type SiteProps } from '../parts/site-screen';
import { CONFIRMATION_POLL_MS } from '../queries';
import { AccessCheck } from './access-check';
import { removalQuestion } from './bulk-actions';
import { InviteSentSheet, PersonSheet } from './person-sheet';
import { describeGroups, describeStay, nameOf, STATUS_TAGS } from './words';

type PersonProps = SiteProps & { person: PersonDetail };

function PersonActions({ site, person }: PersonProps): ReactElement {
  const params = { id: site.id, personId: person.id };
  const [editing, setEditing] = useState(false);
  const invite = useAction(() => phone.api.invitePerson({ params }));
  const remove = useAction(async () => {
    await phone.api.removePerson({ params });
    void phone.locks.refresh();
  }, `Removed ${nameOf(person)}`);
  const handOver = useAction(() => phone.api.transferSite({ params: { id: site.id }, body: { personId: person.id } }));
  const handOverQuestion = {
    title: `Hand the building to ${nameOf(person)}?`,
    message: 'They become its owner, and you stay on as an admin. Only they can undo it.',
    action: 'Hand it over',
    danger: true,
  };
  const isIn = person.status === 'active' || person.status === 'ended';
  const isRemovable = person.status !== 'removed' && person.role !== 'owner';
  return (
    <Inline wrap>
      {person.status !== 'removed' && <Button size="compact" label="Edit" onPress={() => setEditing(true)} />}
      {!isIn && <Button size="compact" label="Send invite" busy={invite.isPending} onPress={() => invite.mutate()} />}
      {site.role === 'owner' && person.role === 'admin' && person.status === 'active' && (
        <Button size="compact" label="Make owner" onPress={async () => (await confirm(handOverQuestion)) && handOver.mutate()} />
      )}
      {isRemovable && (
        <Button
          size="compact"
          kind="danger"
          label="Remove"
          busy={remove.isPending}
          onPress={async () => (await confirm(removalQuestion(nameOf(person)))) && remove.mutate()}
        />
      )}
      {editing && <PersonSheet site={site} person={person} onClose={() => setEditing(false)} />}
      {invite.data && <InviteSentSheet invite={invite.data} onClose={invite.reset} />}
    </Inline>
  );
}

function PersonFacts({ site, person }: PersonProps): ReactElement {
  return (
    <>
      <Column gap="md">
        <Inline wrap>
          <Tag {...STATUS_TAGS[person.status]} />
          <Text variant="mono">{[person.email, person.unit].filter(Boolean).join(' · ')}</Text>
        </Inline>
        <Text>{`${describeGroups(person)} · ${describeStay(person, site.timezone)}`}</Text>
        <PersonActions site={site} person={person} />
      </Column>
      <Section title="Doors" gap="none">
        {person.doors.length === 0 && <Text tone="inkSoft">No doors. A group gives them some.</Text>}
        {person.doors.map(({ lockId, name, granted, atDoor }) => (
          <Row key={lockId} title={name} value={granted ? 'Granted' : 'Taken away'}>
            {atDoor && <DoorStatusLine status={atDoor} timezone={site.timezone} />}
          </Row>
        ))}
      </Section>
      <AccessCheck site={site} personId={person.id} />
      <Section title="Records" gap="none">
        <Row title="Their activity" href={`/sites/${site.id}/activity?personId=${person.id}`} />
        <Row title="Their audit trail" href={`/sites/${site.id}/audit?personId=${person.id}`} />
      </Section>
    </>
  );
}

export function PersonScreen(): ReactElement {
  const { id, personId } = useLocalSearchParams<{ id: string; personId: string }>();
  const query = useQuery({
    queryKey: ['sites', id, 'person', personId],
    queryFn: () => phone.api.getPerson({ params: { id, personId } }),
    refetchInterval: ({ state }) => (state.data?.doorsPending ? CONFIRMATION_POLL_MS : false),
  });
  return (
    <SiteScreen title={query.data ? nameOf(query.data) : 'Person'} width="form" back={`/sites/${id}/people`}>
      {(site) => <Loaded query={query}>{(person) => <PersonFacts site={site} person={person} />}</Loaded>}
    </SiteScreen>
  );
}
