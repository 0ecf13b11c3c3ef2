export { bytes, instant, isoTime } from './columns';
export { onlyRow, statement, type Db, type Statement, type Tx } from './database';
export { errorCode, forbidden, HttpError, invalid, notFound, unauthorized } from './errors';
export type { Feature } from './feature';
export { callerSiteId, callerUserId, hotQuery, type HotQuery } from './hot-query';
export type { RateLimit } from './rate-limits';
export { RawJson, Redirect } from './router';
export type {
  ApiKey,
  BridgeCaller,
  Download,
  RouteAnswer,
  RouteRequest,
  Router,
  SessionCaller,
  UserCaller,
  WithDates,
} from './router';
export { API_KEY_PREFIX, hashSecret, newSecret } from './secrets';
export type { Mail } from './senders';
export type { Job, JobAttempt, PeriodicTask, Services } from './services';
