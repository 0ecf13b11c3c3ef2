import { MAX_BULK_PEOPLE, personStatus, type Person, type PersonStatus } from '@smart-lock/api';
import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { counted } from '../../../lib/words';
import { phone } from '../../../platform/phone';
import { Button, Checkbox, Column, Inline, Input, Loaded, Row, Select, Tag, Text } from '../../../ui';
import { LinkCell } from '../parts/link-cell';
import { Filter, Pager, Records } from '../parts/records';
import { SiteScreen, type SiteProps } from '../parts/site-screen';
import { useGroups, usePaged } from '../queries';
import { BulkActions } from './bulk-actions';
import { PersonSheet } from './person-sheet';
import { countedPeople, describeGroups, describeStay, nameOf, STATUS_TAGS } from './words';

const STATUS_OPTIONS = [
  { value: undefined, label: 'Any status' },
  ...personStatus.options.map((value) => ({ value, label: STATUS_TAGS[value].label })),
];

function Status({ person }: { person: Person }): ReactElement {
  return (
    <Column gap="xs" align="flex-start">
      <Tag {...STATUS_TAGS[person.status]} />
      {person.doorsPending > 0 && (
        <Text variant="small" tone="open">
          Not yet at {counted(person.doorsPending, 'door')}
        </Text>
      )}
    </Column>
  );
}

interface PeopleTableProps extends SiteProps {
  people: Person[];
  chosen: string[];
  onChoose: (personIds: string[], choose: boolean) => void;
}

function PeopleTable({ site, people, chosen, onChoose }: PeopleTableProps): ReactElement {
  const hrefOf = (person: Person): string => `/sites/${site.id}/people/${person.id}`;
  const choice = (person: Person): ReactElement => (
    <Checkbox
      hideLabel
      label={`Choose ${nameOf(person)}`}
      disabled={person.role === 'owner'}
      value={chosen.includes(person.id)}
      onChange={(choose) => onChoose([person.id], choose)}
    />
  );
  return (
    <Records
      label="People"
      items={people}
      keyOf={(person) => person.id}
      empty="Nobody matches. Change the search or the filters."
      columns={[
        { title: 'Choose', hideTitle: true, width: 44, cell: choice },
        {
          title: 'Name',
          flex: 2,
          cell: (person) => (
            <LinkCell href={hrefOf(person)} title={nameOf(person)} detail={person.name ? person.email : undefined} />
          ),
        },
        { title: 'Unit', flex: 0.7, cell: ({ unit }) => <Text variant="mono">{unit}</Text> },
        { title: 'Groups', flex: 1.4, cell: (person) => <Text variant="small">{describeGroups(person)}</Text> },
        { title: 'Dates', flex: 1.4, cell: (person) => <Text variant="small">{describeStay(person, site.timezone)}</Text> },
        { title: 'Status', width: 150, cell: (person) => <Status person={person} /> },
      ]}
      row={(person) => (
        <Row
          title={nameOf(person)}
          detail={[person.unit, describeGroups(person)].filter(Boolean).join(' · ')}
          href={hrefOf(person)}
          end={choice(person)}
        >
          <Status person={person} />
        </Row>
      )}
    />
  );
}

function People({ site }: SiteProps): ReactElement {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<PersonStatus>();
  const [groupId, setGroupId] = useState(useLocalSearchParams<{ groupId?: string }>().groupId);
  const [chosen, setChosen] = useState<string[]>([]);
  const [adding, setAdding] = useState(false);
  const groups = useGroups(site.id).data ?? [];
  const filter = { search: search.trim() || undefined, status, groupId };
  const paged = usePaged(
    ['sites', site.id, 'people', filter],
    (cursor) => phone.api.listPeople({ params: { id: site.id }, query: { ...filter, cursor } }),
    (person) => person.doorsPending > 0,
  );
  const choose = (personIds: string[], on: boolean): void => {
    const others = chosen.filter((personId) => !personIds.includes(personId));
    setChosen((on ? [...others, ...personIds] : others).slice(0, MAX_BULK_PEOPLE));
  };
  const shownIds = (paged.query.data?.items ?? []).filter(({ role }) => role !== 'owner').map(({ id }) => id);
  return (
    <Column>
      <Inline wrap justify="space-between">
        <Text variant="mono">{countedPeople(site.peopleCount)}</Text>
        <Inline wrap>
          <Button size="compact" label="Import a file" icon={FileUp} href={`/sites/${site.id}/import`} />
          <Button size="compact" kind="primary" label="Add person" icon={UserPlus} onPress={() => setAdding(true)} />
        </Inline>
      </Inline>
      <Inline wrap>
        <Filter share={2}>
          <Input
            label="Search people"
            hideLabel
            kind="search"
            icon={Search}
            placeholder="Name, address or unit"
            maxLength={200}
            value={search}
            onChangeText={setSearch}
          />
        </Filter>
        <Filter>
          <Select
            label="Group"
            hideLabel
            options={[{ value: undefined, label: 'Any group' }, ...groups.map(({ id, name }) => ({ value: id, label: name }))]}
            value={groupId}
            onChange={setGroupId}
          />
        </Filter>
        <Filter>
          <Select label="Status" hideLabel options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </Filter>
      </Inline>
      <Inline wrap justify="space-between">
        <Column style={{ minWidth: 220, paddingLeft: 11 }}>
          <Checkbox
            label="Choose all shown"
            disabled={shownIds.length === 0}
            value={shownIds.length > 0 && shownIds.every((id) => chosen.includes(id))}
            onChange={(on) => choose(shownIds, on)}
          />
        </Column>
        <Pager {...paged} />
      </Inline>
      {chosen.length > 0 && <BulkActions site={site} groups={groups} personIds={chosen} onDone={() => setChosen([])} />}
      <Loaded query={paged.query}>
        {({ items }) => <PeopleTable site={site} people={items} chosen={chosen} onChoose={choose} />}
      </Loaded>
      {adding && <PersonSheet site={site} onClose={() => setAdding(false)} />}
    </Column>
  );
}

export function PeopleScreen(): ReactElement {
  return <SiteScreen title="People">{(site) => <People site={site} />}</SiteScreen>;
}
