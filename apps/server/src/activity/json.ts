import { rolesThatCan } from '@smart-lock/access';
import { sql, type SQL } from 'drizzle-orm';
import { isoTime } from '../platform';

/** A row of activity_events, aliased `e`, as the fields of an `ActivityEvent`. */
export const eventColumns: SQL = sql`
  e.id, e.lock_id as "lockId", e.actor_user_id as "actorUserId",
  case when e.actor_user_id is not null then (select display_name from users where users.id = e.actor_user_id) end as "actorName",
  e.method, e.action, e.cause, e.count, ${isoTime(sql`e.occurred_at`)} as "occurredAt", e.feed_number as "feedNumber"`;

/** The same as one JSON value. */
export const eventJson: SQL = sql`(select row_to_json(item) from (select ${eventColumns}) item)`;

export const newestFirst: SQL = sql`order by e.occurred_at desc, e.feed_number desc`;

/** Whether the row of effective access, aliased `access`, may see other people's events. */
export const seesAllActivity: SQL = sql.raw(
  `(access.role in (${rolesThatCan('viewAllActivity')
    .map((role) => `'${role}'`)
    .join(', ')}))`,
);
