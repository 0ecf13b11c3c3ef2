import { canManage, describeSchedule } from '@smart-lock/access';
import type { Lock, Membership, MembershipStatus } from '@smart-lock/api';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { usePhone } from '../../lib/use-phone';
import { ROLE_NAMES } from '../../lib/words';
import {
  Button,
  Column,
  IconButton,
  Inline,
  Row,
  space,
  SwipeRow,
  Table,
  Tag,
  Text,
  useWide,
  type TableColumn,
  type TagProps,
} from '../../ui';
import { DoorStatusLine } from './door-status';
import { isCurrent, nameOf, useRevoke } from './use-members';

export const STATUS_TAGS: Record<MembershipStatus, TagProps> = {
  active: { label: 'Active', tone: 'good' },
  pending: { label: 'Pending', tone: 'open' },
  revoked: { label: 'Revoked', tone: 'danger' },
  expired: { label: 'Expired' },
  declined: { label: 'Declined' },
};

interface MemberListProps {
  label: string;
  lock: Lock;
  members: Membership[];
  /** All of the lock's members, to find whom a revoked admin let in. */
  everyone: Membership[];
}

export function MemberList({ label, lock, members, everyone }: MemberListProps): ReactElement {
  const online = usePhone((state) => state.online);
  const revoke = useRevoke(lock);
  const isManaged = (member: Membership): boolean => canManage(lock.role, member.role);
  const isEditable = (member: Membership): boolean =>
    isManaged(member) && (isCurrent(member) || member.status === 'expired');
  const isRevocable = (member: Membership): boolean => isManaged(member) && isCurrent(member) && online;
  const pathOf = (member: Membership): string => `/locks/${lock.id}/members/${member.id}`;
  const titleOf = (member: Membership): string =>
    nameOf(member) + (member.id === lock.membershipId ? ' (you)' : '');

  const aftermath = (member: Membership): ReactElement => {
    const wasAdmin = member.role === 'admin' && member.status === 'revoked' && member.userId !== null;
    const letIn = wasAdmin
      ? everyone.filter(({ createdBy, status }) => createdBy === member.userId && status === 'active')
      : [];
    return (
      <>
        {member.atDoor && <DoorStatusLine status={member.atDoor} timezone={lock.timezone} />}
        {letIn.length > 0 && (
          <Text variant="small" tone="open">
            Still in at their invitation: {letIn.map(nameOf).join(', ')}
          </Text>
        )}
      </>
    );
  };
  const revokeButton = (member: Membership): ReactElement | false =>
    isRevocable(member) && (
      <IconButton
        label={`Revoke ${nameOf(member)}`}
        icon={UserX}
        tone="danger"
        onPress={() => revoke(member)}
      />
    );

  if (useWide()) {
    const columns: TableColumn<Membership>[] = [
      {
        title: 'Person',
        flex: 2,
        cell: (member) => (
          <>
            <Text variant="strong">{titleOf(member)}</Text>
            {member.displayName !== null && <Text variant="small">{member.inviteEmail}</Text>}
          </>
        ),
      },
      { title: 'Role', flex: 0.7, cell: ({ role }) => ROLE_NAMES[role] },
      { title: 'Schedule', flex: 2, cell: (member) => describeSchedule(member, lock.timezone) },
      {
        title: 'Status',
        flex: 2,
        cell: (member) => (
          <Column gap="xs" align="flex-start" style={{ maxWidth: '100%', paddingVertical: space.xs }}>
            <Tag {...STATUS_TAGS[member.status]} />
            {aftermath(member)}
          </Column>
        ),
      },
      {
        title: 'Actions',
        hideTitle: true,
        width: 104,
        cell: (member) => (
          <Inline gap="xs">
            {isEditable(member) && (
              <Button
                kind="quiet"
                size="compact"
                label="Edit"
                spokenLabel={`Edit ${nameOf(member)}`}
                href={pathOf(member)}
              />
            )}
            {revokeButton(member)}
          </Inline>
        ),
      },
    ];
    return <Table label={label} columns={columns} items={members} keyOf={({ id }) => id} />;
  }
  return (
    <>
      {members.map((member) => (
        <SwipeRow
          key={member.id}
          label="Revoke"
          disabled={!isRevocable(member)}
          onSwipe={() => revoke(member)}
        >
          <Row
            title={titleOf(member)}
            detail={describeSchedule(member, lock.timezone)}
            href={isEditable(member) ? pathOf(member) : undefined}
            end={revokeButton(member)}
          >
            <Column gap="sm" style={{ paddingTop: space.sm }}>
              <Inline wrap>
                <Tag label={ROLE_NAMES[member.role]} />
                <Tag {...STATUS_TAGS[member.status]} />
              </Inline>
              {aftermath(member)}
            </Column>
          </Row>
        </SwipeRow>
      ))}
    </>
  );
}
