import { sql, type SQL } from 'drizzle-orm';
import { statement, type Statement } from './database';

/** Inside a hot query: the signed-in user's id. */
export const callerUserId = sql<string>`caller.user_id`;
/** Inside a hot query: the one site that the calling API key is confined to, else null. */
export const callerSiteId = sql<string | null>`caller.site_id`;

interface Answer {
  json: string | null;
}

export interface HotQuery<Values> {
  /** Returns no row when the token is not signed in. */
  bySession: Statement<Values & { callerTokenHash: string }, Answer>;
  byUser: Statement<Values & { callerUserId: string; callerSiteId: string | null }, Answer>;
}

/**
 * A read that costs one round trip, sign-in check included. `select` gives one JSON value, or no row for
 * "not found"; it may use `callerUserId`, `callerSiteId` and placeholders.
 */
export function hotQuery<Values extends object = object>(name: string, select: SQL): HotQuery<Values> {
  const answerFor = (caller: SQL): SQL => sql`select (${select})::text as json from (${caller}) caller`;
  return {
    bySession: statement(
      name,
      answerFor(
        sql`select user_id, null::uuid as site_id from sessions where token_hash = ${sql.placeholder('callerTokenHash')}`,
      ),
    ),
    byUser: statement(
      `${name}_by_user`,
      answerFor(
        sql`select ${sql.placeholder('callerUserId')}::uuid as user_id, ${sql.placeholder('callerSiteId')}::uuid as site_id`,
      ),
    ),
  };
}
