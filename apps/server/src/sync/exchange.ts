import type { SyncAnswer } from '@smart-lock/api';
import { openReport, sealUpdate, type LockKey, type RemoteCommand, type Report } from '@smart-lock/protocol';
import { sql } from 'drizzle-orm';
import { holdLock, lockKeyOf, lockRowColumns } from '../locks/rows';
import type { LockRow } from '../locks/schema';
import { HttpError, statement, type Services } from '../platform';
import { ingestReport } from './ingest';
import { currentPolicy } from './policy';

/** Reports that one claim's key has opened. */
export interface Delivery {
  lock: LockRow;
  lockKey: LockKey;
  reports: Report[];
}

/** Earlier claims too: a phone may still hold reports from before a factory reset. */
const selectClaims = statement<{ hardwareId: string }, LockRow>(
  'claims_of_hardware',
  sql`select ${lockRowColumns} from locks where hardware_id = ${sql.placeholder('hardwareId')}
    order by claim_number desc limit 3`,
);

export function openReports(
  services: Services,
  lock: LockRow,
  sealed: readonly string[],
): Delivery | undefined {
  const lockKey = lockKeyOf(services, lock);
  if (!lockKey) return undefined;
  const reports = sealed
    .flatMap((report) => openReport(lockKey, report) ?? [])
    .sort((a, b) => a.order - b.order);
  return reports.length > 0 ? { lock, lockKey, reports } : undefined;
}

export async function findDeliveries(
  services: Services,
  hardwareId: string,
  sealed: readonly string[],
): Promise<Delivery[]> {
  const claims = await selectClaims(services.db, { hardwareId });
  return claims.flatMap((lock) => openReports(services, lock, sealed) ?? []);
}

/** The same whether or not the hardware is known here, so that it tells a stranger nothing. */
export function badReport(): HttpError {
  return new HttpError(422, 'bad_report', "That report was not sealed by any of this server's locks.");
}

export function store(services: Services, { lock: { id }, reports }: Delivery): Promise<LockRow> {
  return services.transaction(async (tx) => {
    let lock = await holdLock(tx, id);
    for (const report of reports) lock = await ingestReport(services, tx, lock, report);
    return lock;
  });
}

/** A command whose time left is worked out as the update is sealed. */
export type CarriedCommand = Omit<RemoteCommand, 'timeLeftMs'> & { deadline: Date };

/** Call it only once the report is committed: the lock takes the update as proof of that. */
export async function answer(
  services: Services,
  lock: LockRow,
  lockKey: LockKey,
  report: Report,
  command?: CarriedCommand,
): Promise<SyncAnswer> {
  const policy =
    report.policyVersion < lock.policyVersion ? await currentPolicy(services, lock, lockKey) : null;
  const now = services.clock.now();
  const update = sealUpdate(lockKey, {
    challenge: report.challenge,
    now,
    ackedSeq: lock.acknowledgedLogNumber,
    // A release erases the lock's log, so it waits until the feed has all of it.
    release: lock.removedAt !== null && lock.acknowledgedLogNumber >= report.newestSeq,
    command: command && { ...command, timeLeftMs: command.deadline.getTime() - now },
  });
  return { update, policy };
}
