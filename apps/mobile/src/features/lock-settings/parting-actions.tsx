import { can } from '@smart-lock/access';
import type { Lock } from '@smart-lock/api';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '../../lib/queries';
import { usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { confirm, Row } from '../../ui';

/** The ways of giving a lock up: transfer and removal for its owner, and leaving for everyone else. */
export function PartingActions({ lock }: { lock: Lock }): ReactElement {
  const online = usePhone((state) => state.online);
  const isWholeSite = lock.membershipId === null;
  const remove = useAction(() => phone.locks.remove(lock.id), `${lock.name} was removed`);
  const leave = useAction(() => phone.locks.leave(lock.id), 'You gave up your key');

  const askToRemove = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Remove ${lock.name}?`,
      message:
        'Everyone loses access, you included, so have a physical key at hand. Its activity stays under Profile for 90 days.',
      action: 'Remove',
      danger: true,
    });
    if (agreed) remove.mutate();
  };
  const askToLeave = async (): Promise<void> => {
    const agreed = await confirm({
      title: isWholeSite ? 'Leave this building?' : `Leave ${lock.name}?`,
      message: `You will need a new invite to open ${isWholeSite ? 'any of its doors' : 'it'} again.`,
      action: 'Leave',
      danger: true,
    });
    if (agreed) leave.mutate();
  };

  if (can(lock.role, 'leave')) {
    return (
      <Row
        icon={LogOut}
        tone="danger"
        title={isWholeSite ? 'Leave this building' : 'Leave this lock'}
        disabled={!online || leave.isPending}
        onPress={askToLeave}
      />
    );
  }
  return (
    <>
      <Row
        icon={ArrowRightLeft}
        title="Transfer ownership"
        disabled={!online}
        href={`/locks/${lock.id}/transfer`}
      />
      <Row
        icon={Trash}
        tone="danger"
        title="Remove lock"
        disabled={!online || remove.isPending}
        onPress={askToRemove}
      />
    </>
  );
}
