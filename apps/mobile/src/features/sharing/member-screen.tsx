import { canManage } from '@smart-lock/access';
import type { Lock, Membership } from '@smart-lock/api';
import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState, type ReactElement } from 'react';
import { changesOf } from '../../lib/changes-of';
import { refreshQueries, useAction } from '../../lib/queries';
import { useNow, usePhone } from '../../lib/use-phone';
import { describeWhen } from '../../lib/words';
import { phone } from '../../platform/phone';
import {
  Column,
  EmptyState,
  goBack,
  Inline,
  Loaded,
  Row,
  Screen,
  Sheet,
  SubmitButton,
  Tag,
  Text,
  toast,
  useLeaveGuard,
} from '../../ui';
import { withLock, type LockScreenProps } from '../locks/with-lock';
import { NeedsInternet } from '../shell/needs-internet';
import { AccessFields, useAccessForm, type AccessValues } from './access-form';
import { DoorStatusLine } from './door-status';
import { InviteLink } from './invite-link';
import { STATUS_TAGS } from './member-list';
import { isCurrent, nameOf, useMembers, useRevoke } from './use-members';

interface MemberProps {
  lock: Lock;
  member: Membership;
}

function accessOf(member: Membership): AccessValues {
  const { inviteEmail, role, startsAt, endsAt, windows, proximityAllowed, widgetAllowed, remoteAllowed } =
    member;
  const schedule = { startsAt, endsAt, windows };
  return {
    inviteEmail,
    role: role === 'admin' ? role : 'guest',
    ...schedule,
    proximityAllowed,
    widgetAllowed,
    remoteAllowed,
  };
}

function Resend({ lock, member }: MemberProps): ReactElement {
  const now = useNow();
  const online = usePhone((state) => state.online);
  const resend = useAction(() => phone.api.resendInvite({ params: { id: member.id } }));
  const expiry = member.status === 'pending' && member.inviteExpiresAt;
  return (
    <>
      <Row
        icon={Send}
        title="Resend invite"
        detail={
          expiry
            ? `Replaces the link that expires at ${describeWhen(Date.parse(expiry), now, lock.timezone)}.`
            : 'Sends a fresh link.'
        }
        disabled={!online || resend.isPending}
        onPress={resend.mutate}
      />
      {resend.data && (
        <Sheet title="Invite ready" onClose={resend.reset}>
          <InviteLink url={resend.data.inviteUrl} email={member.inviteEmail} />
        </Sheet>
      )}
    </>
  );
}

function MemberForm({ lock, member }: MemberProps): ReactElement {
  const online = usePhone((state) => state.online);
  const back = `/locks/${lock.id}/sharing`;
  const [initial] = useState(() => accessOf(member));
  const [isFinished, setFinished] = useState(false);
  const revoke = useRevoke(lock, () => setFinished(true));
  const form = useAccessForm(lock, initial, async (values) => {
    await phone.api.updateMembership({ params: { id: member.id }, body: changesOf(values, initial) });
    await Promise.all([phone.locks.refresh(), refreshQueries()]);
    toast('Saved');
    setFinished(true);
  });
  useLeaveGuard(form.formState.isDirty && !isFinished);
  // Only after the render that lifts the guard.
  useEffect(() => {
    if (isFinished) goBack(back);
  }, [isFinished, back]);
  return (
    <Screen
      title={nameOf(member)}
      caption={lock.name}
      back={back}
      footer={<SubmitButton form={form} label="Save" disabled={!online} />}
    >
      <NeedsInternet what="change their access" />
      <Column gap="sm">
        <Inline wrap gap="md">
          <Tag {...STATUS_TAGS[member.status]} />
          {member.displayName !== null && <Text variant="small">{member.inviteEmail}</Text>}
        </Inline>
        {member.atDoor && <DoorStatusLine status={member.atDoor} timezone={lock.timezone} />}
        {member.userId === null && <Resend lock={lock} member={member} />}
      </Column>
      <AccessFields lock={lock} form={form} />
      {isCurrent(member) && (
        <Row
          icon={UserX}
          tone="danger"
          title="Revoke access"
          disabled={!online}
          onPress={() => revoke(member)}
        />
      )}
    </Screen>
  );
}

function Member({ view: { lock } }: LockScreenProps): ReactElement {
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const members = useMembers(lock);
  const member = members.data?.find(({ id, role }) => id === membershipId && canManage(lock.role, role));
  if (member) return <MemberForm lock={lock} member={member} />;
  return (
    <Screen title="Member" caption={lock.name} back={`/locks/${lock.id}/sharing`}>
      <Loaded query={members}>
        {() => <EmptyState icon={UserX} title="This is no one whose access you can change." />}
      </Loaded>
    </Screen>
  );
}

export const MemberScreen = withLock(Member, 'manageGuests');
