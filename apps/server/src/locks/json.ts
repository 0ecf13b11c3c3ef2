import { sql, type SQL } from 'drizzle-orm';
import { effectiveAccess, inLockdown } from '../access/effective-access';
import { eventColumns, newestFirst, seesAllActivity } from '../activity/json';
import { isOnline } from '../bridges/presence';
import {
  callerSiteId,
  callerUserId,
  hotQuery,
  isoTime,
  notFound,
  RawJson,
  type Db,
  type Services,
} from '../platform';

const now = sql.placeholder('now');

function lastEvent(condition: SQL): SQL {
  return sql`(select row_to_json(item) from (
    select ${eventColumns} from activity_events e where e.lock_id = l.id ${condition} ${newestFirst} limit 1) item)`;
}

const mayKnowHome = sql`(access.proximity_allowed or access.role <> 'guest')`;

/** The fields of a `Lock`, from a row of locks aliased `l` and of effective access aliased `access`. It needs `now`. */
export const lockColumns: SQL = sql`
  l.id, l.hardware_id as "hardwareId", l.name, l.type, l.driver, l.owner_id as "ownerId", l.site_id as "siteId", l.timezone,
  case when l.pulse_ends_at <= ${now} then 'locked' else l.state end as state,
  ${isoTime(sql`l.state_at`)} as "stateAt", l.door_open as "doorOpen",
  l.battery_pct as "batteryPct", ${isoTime(sql`l.battery_at`)} as "batteryAt", ${isoTime(sql`l.last_seen_at`)} as "lastSeenAt",
  case when ${mayKnowHome} then l.home_lat end as "homeLat", case when ${mayKnowHome} then l.home_lng end as "homeLng",
  l.sense_radius_m as "senseRadiusM", l.auto_relock_sec as "autoRelockSec", l.offline_access_days as "offlineAccessDays",
  l.bridge_id as "bridgeId",
  (select json_build_object('online', ${isOnline(now)}, 'lastSeenAt', ${isoTime(sql`b.last_seen_at`)})
    from bridges b where b.id = l.bridge_id) as bridge,
  l.policy_version as "policyVersion", l.confirmed_policy_version as "confirmedPolicyVersion",
  (l.site_id is not null and ${inLockdown(sql`l.id`)}) as lockdown, l.feed_number as "feedNumber",
  case when ${seesAllActivity} then ${lastEvent(sql``)} else ${lastEvent(sql`and e.actor_user_id = access.user_id`)} end as "lastEvent",
  access.role, access.membership_id as "membershipId", access.grants, access.proximity_allowed as "proximityAllowed",
  access.widget_allowed as "widgetAllowed", access.remote_allowed as "remoteAllowed",
  (select json_build_object(
      'mode', coalesce(case when access.proximity_allowed then min(s.mode) end, 'off'),
      'radiusM', coalesce(min(s.radius_m), l.sense_radius_m))
    from sense_configs s where s.user_id = access.user_id and s.lock_id = l.id) as sense`;

/** In a hot query: the caller's locks as `l`, each with their `access`. */
export function callersLocks(lockId?: SQL): SQL {
  return sql`${effectiveAccess({ now, userId: callerUserId, lockId })} access
    join locks l on l.id = access.lock_id and (${callerSiteId} is null or l.site_id = ${callerSiteId})`;
}

export const lockIdValue: SQL = sql`${sql.placeholder('lockId')}::uuid`;

export const listLocksQuery = hotQuery<{ now: Date }>(
  'list_locks',
  sql`select '{"items":' || coalesce(json_agg(item), '[]') || ',"nextCursor":null}'
    from (select ${lockColumns} from ${callersLocks()} order by lower(l.name), l.id) item`,
);

export const getLockQuery = hotQuery<{ now: Date; lockId: string }>(
  'get_lock',
  sql`select row_to_json(item) from (select ${lockColumns} from ${callersLocks(lockIdValue)}) item`,
);

/** The lock as this user sees it, for the answer to a change. */
export async function readLock(services: Services, db: Db, userId: string, lockId: string): Promise<RawJson> {
  const [row] = await getLockQuery.byUser(db, {
    callerUserId: userId,
    callerSiteId: null,
    lockId,
    now: services.now(),
  });
  if (!row?.json) throw notFound('lock');
  return new RawJson(row.json);
}
