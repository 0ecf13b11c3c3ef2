import type { DoorStatus } from '@smart-lock/api';
import { sql } from 'drizzle-orm';
import { amongIds } from '../locks/rows';
import { isoTime, type Db, type Services } from '../platform';

export type DoorRevocation = DoorStatus & {
  lockId: string;
  userId: string;
  /** False when the person merely signed out somewhere, and no change to their access has revoked a key. */
  narrowed: boolean;
};

/** Whether each door has heard of these people's revoked keys. Someone who had no key to revoke has no row. */
export async function doorRevocations(
  services: Services,
  db: Db,
  { userIds, lockIds }: { userIds: readonly string[]; lockIds?: readonly string[] },
): Promise<DoorRevocation[]> {
  if (userIds.length === 0) return [];
  const now = services.now();
  const { rows } = await db.execute<DoorRevocation>(sql`
    select "lockId", "userId", narrowed,
      case when ends_at is null then 'confirmed' when ends_at > ${now} then 'pending' else 'lapsed' end as status,
      case when ends_at > ${now} then ${isoTime(sql`ends_at`)} end as "endsBy"
    from (
      select k.lock_id as "lockId", k.user_id as "userId", bool_or(k.narrowed) as narrowed,
        max(k.revoked_access_ends_at) filter (where k.revoked_below > l.confirmed_policy_version) as ends_at
      from lock_keys k join locks l on l.id = k.lock_id
      where k.user_id = ${amongIds(userIds)} and k.revoked_below is not null
        ${lockIds ? sql`and k.lock_id = ${amongIds(lockIds)}` : sql``}
      group by k.lock_id, k.user_id) revoked`);
  return rows;
}
