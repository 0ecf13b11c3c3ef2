import type { Membership } from '@smart-lock/api';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../lib/queries';
import { phone } from '../../platform/phone';
import { Button, confirm, EmptyState, Loaded, RadioList, Screen, Text } from '../../ui';
import { withLock, type LockScreenProps } from '../locks/with-lock';
import { nameOf, useMembers } from './use-members';

function Transfer({ view: { lock } }: LockScreenProps): ReactElement {
  const members = useMembers(lock);
  const [heirId, setHeirId] = useState<string>();
  const candidates =
    members.data?.filter(({ status, role }) => status === 'active' && role !== 'owner') ?? [];
  const heir = candidates.find(({ id }) => id === heirId);
  const transfer = useAction(async ({ id }: Membership) => {
    await phone.api.transferLock({ params: { id: lock.id }, body: { membershipId: id } });
    router.dismissTo(`/locks/${lock.id}`);
    await phone.locks.refresh();
  }, 'Ownership transferred');
  const ask = async (chosen: Membership): Promise<void> => {
    const agreed = await confirm({
      title: `Make ${nameOf(chosen)} the owner?`,
      message: 'Only they can undo this, and they will be able to revoke your access.',
      action: 'Transfer',
      danger: true,
    });
    if (agreed) transfer.mutate(chosen);
  };
  return (
    <Screen
      title="Transfer ownership"
      caption={lock.name}
      back={`/locks/${lock.id}/settings`}
      footer={
        candidates.length > 0 && (
          <Button
            kind="primary"
            label="Continue"
            disabled={!heir}
            busy={transfer.isPending}
            onPress={() => heir && ask(heir)}
          />
        )
      }
    >
      <Loaded query={members}>
        {() =>
          candidates.length === 0 ? (
            <EmptyState
              icon={Users}
              title="No one else has a key yet."
              detail="Invite the new owner first, and come back once they have accepted."
            >
              <Button kind="primary" label="Invite" href={`/locks/${lock.id}/invite`} />
            </EmptyState>
          ) : (
            <>
              <Text tone="inkSoft">The new owner takes charge of the lock. You stay on as an admin.</Text>
              <RadioList
                label="New owner"
                options={candidates.map((member) => ({
                  value: member.id,
                  label: nameOf(member),
                  detail: member.inviteEmail,
                }))}
                value={heirId}
                onChange={setHeirId}
              />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

export const TransferScreen = withLock(Transfer, 'transfer');
