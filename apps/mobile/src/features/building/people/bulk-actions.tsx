import type { BulkAction, Group } from '@smart-lock/api';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../lib/queries';
import { phone } from '../../../platform/phone';
import { Button, confirm, Inline, Panel, Select, Sheet, Text, toast, type Question } from '../../../ui';
import { DayField } from '../parts/day-fields';
import type { SiteProps } from '../parts/site-screen';
import { countedPeople } from './words';

const SHEET_TITLES = {
  addToGroup: 'Add to a group',
  removeFromGroup: 'Take out of a group',
  setEnd: 'Set last day',
};
type SheetAction = keyof typeof SHEET_TITLES;

const DONE: Record<BulkAction['action'], string> = {
  remove: 'Removed',
  invite: 'Invited',
  addToGroup: 'Changed',
  removeFromGroup: 'Changed',
  setEnd: 'Changed',
};

export function removalQuestion(who: string): Question {
  return {
    title: `Remove ${who}?`,
    message: 'Access ends at every door of the building. You will see each door confirm it.',
    action: `Remove ${who}`,
    danger: true,
  };
}

interface BulkActionsProps extends SiteProps {
  groups: Group[];
  personIds: string[];
  onDone: () => void;
}

export function BulkActions({ site, groups, personIds, onDone }: BulkActionsProps): ReactElement {
  const [sheet, setSheet] = useState<SheetAction>();
  const [groupId, setGroupId] = useState<string>();
  const [endsAt, setEndsAt] = useState<string | null>(null);
  const who = countedPeople(personIds.length);
  const { mutate, isPending } = useAction(async (body: BulkAction) => {
    const { changed } = await phone.api.changePeople({ params: { id: site.id }, body });
    toast(`${DONE[body.action]} ${countedPeople(changed)}`);
    onDone();
    void phone.locks.refresh();
  });
  const ask = async (action: 'remove' | 'invite', question: Question): Promise<void> => {
    if (await confirm(question)) mutate({ action, personIds });
  };
  const inviteQuestion = {
    title: `Invite ${who}?`,
    message: 'Those who have not joined get a fresh link by mail, and any who were removed come back.',
    action: 'Send invites',
  };
  const apply = (action: SheetAction): void => {
    if (action === 'setEnd') mutate({ action, personIds, endsAt });
    else if (groupId) mutate({ action, personIds, groupId });
  };
  return (
    <Panel role="group" aria-label="Act on those chosen">
      <Inline wrap>
        <Text variant="strong" style={{ flexGrow: 1 }}>
          {who} chosen
        </Text>
        {Object.entries(SHEET_TITLES).map(([action, label]) => (
          <Button key={action} size="compact" label={label} onPress={() => setSheet(action as SheetAction)} />
        ))}
        <Button size="compact" label="Invite" onPress={() => ask('invite', inviteQuestion)} />
        <Button size="compact" kind="danger" label="Remove" busy={isPending} onPress={() => ask('remove', removalQuestion(who))} />
        <Button size="compact" kind="quiet" label="Clear" onPress={onDone} />
      </Inline>
      {sheet && (
        <Sheet
          title={SHEET_TITLES[sheet]}
          onClose={() => setSheet(undefined)}
          footer={
            <Button
              kind="primary"
              label={`Apply to ${who}`}
              busy={isPending}
              disabled={sheet !== 'setEnd' && !groupId}
              onPress={() => apply(sheet)}
            />
          }
        >
          {sheet === 'setEnd' ? (
            <DayField edge="end" label="Last day" emptyLabel="No end date" timezone={site.timezone} value={endsAt} onChange={setEndsAt} />
          ) : (
            <Select
              label="Group"
              options={groups.map(({ id, name }) => ({ value: id, label: name }))}
              value={groupId}
              onChange={setGroupId}
            />
          )}
        </Sheet>
      )}
    </Panel>
  );
}
