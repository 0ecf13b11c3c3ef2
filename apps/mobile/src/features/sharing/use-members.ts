import type { Lock, Membership } from '@smart-lock/api';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAction } from '../../lib/queries';
import { phone } from '../../platform/phone';
import { confirm } from '../../ui';

const WAITING_POLL_MS = 5000;

async function fetchMembers(id: string, signal: AbortSignal, cursor?: string): Promise<Membership[]> {
  const { items, nextCursor } = await phone.api.listMemberships({
    params: { id },
    query: { cursor },
    signal,
  });
  return nextCursor === null ? items : [...items, ...(await fetchMembers(id, signal, nextCursor))];
}

/** Follows the lock's policy, and keeps asking while an invitee or the door has yet to answer. */
export function useMembers(lock: Lock): UseQueryResult<Membership[]> {
  return useQuery({
    queryKey: ['locks', lock.id, 'members', lock.policyVersion, lock.confirmedPolicyVersion],
    queryFn: ({ signal }) => fetchMembers(lock.id, signal),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.some(({ status, atDoor }) => status === 'pending' || atDoor?.status === 'pending')
        ? WAITING_POLL_MS
        : false,
  });
}

export function nameOf(member: Membership): string {
  return member.displayName ?? member.inviteEmail;
}

export function isCurrent({ status }: Membership): boolean {
  return status === 'active' || status === 'pending';
}

/** Asks first, then takes the member's access or invite back. */
export function useRevoke(lock: Lock, onRevoked?: () => void): (member: Membership) => Promise<void> {
  const revoke = useAction(async ({ id }: Membership) => {
    await phone.api.revokeMembership({ params: { id } });
    await phone.locks.refresh();
  }, 'Access revoked');
  return async (member) => {
    const theirInvites = member.role === 'admin' ? ' Their unanswered invites are cancelled too.' : '';
    const agreed = await confirm({
      title: `Revoke access for ${nameOf(member)}?`,
      message:
        member.status === 'pending'
          ? 'Their invite will stop working.'
          : `${lock.name} leaves their app at once, and you will see here when the door itself has heard.${theirInvites}`,
      action: 'Revoke',
      danger: true,
    });
    if (agreed) revoke.mutate(member, { onSuccess: onRevoked });
  };
}
