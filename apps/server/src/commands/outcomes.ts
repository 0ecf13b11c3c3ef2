import type { Command } from '@smart-lock/api';
import { MINUTE_MS, type CommandResult, type CommandSource, type LockAction } from '@smart-lock/protocol';
import { and, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { commandTopic } from '../live/topics';
import { statement, type Db, type PeriodicTask, type Services, type Tx } from '../platform';
import { commands } from './schema';

export type Ending = Pick<Command, 'failure'> & { status: 'done' | 'failed' | 'timeout' };

export function endingOf(result: CommandResult): Ending {
  if (result === 'done') return { status: 'done', failure: null };
  if (result === 'late') return { status: 'timeout', failure: null };
  return { status: 'failed', failure: result === 'jammed' || result === 'interrupted' ? result : 'refused' };
}

/** Ends the commands that meet the condition, and wakes whoever waits for them. */
export async function finishCommands(
  services: Services,
  tx: Tx,
  condition: SQL | undefined,
  ending: Ending,
): Promise<void> {
  const finished = await tx
    .update(commands)
    .set({ ...ending, finishedAt: services.now() })
    .where(condition)
    .returning({ id: commands.id });
  for (const { id } of finished) services.wakeups.wakeAfter(tx, commandTopic(id));
}

/** The lock's word replaces a time-out, which only ever meant "unknown". */
export function finishByNonce(
  services: Services,
  tx: Tx,
  lockId: string,
  nonce: string,
  ending: Ending,
): Promise<void> {
  const undecided = sql`lock_id = ${lockId} and nonce = ${nonce} and status in ('queued', 'sent', 'timeout')`;
  return finishCommands(services, tx, undecided, ending);
}

/** A command in a lock's log. */
export interface Run {
  userId: string;
  nonce: string;
  action: LockAction;
  source: CommandSource;
  outcome: CommandResult;
  occurredAt: Date;
}

const upsertRuns = statement<{ lockId: string; now: Date; runs: string }, { id: string }>(
  'record_runs',
  sql`
    insert into commands as known
      (id, lock_id, user_id, nonce, action, path, source, status, failure, created_at, deadline, finished_at)
    select id, ${sql.placeholder('lockId')}, "userId", nonce, action, path, source, status, failure, at, at, at
    from json_to_recordset(${sql.placeholder('runs')}) as run(
      id uuid, "userId" uuid, nonce text, action text, path text, source text, status text, failure text, at timestamptz)
    on conflict (lock_id, nonce) do update set
      status = excluded.status, failure = excluded.failure, path = excluded.path,
      finished_at = coalesce(known.finished_at, ${sql.placeholder('now')})
    where known.status <> 'done' and known.user_id = excluded.user_id and known.action = excluded.action
    returning id`,
);

/** Finishes the commands that the server knew of, and gives a row to those that went by Bluetooth. */
export async function recordRuns(
  services: Services,
  tx: Tx,
  lockId: string,
  runs: readonly Run[],
): Promise<void> {
  if (runs.length === 0) return;
  const lastByNonce = new Map(runs.map((run) => [run.nonce, run]));
  const rows = [...lastByNonce.values()].map(({ userId, nonce, action, source, outcome, occurredAt }) => ({
    id: services.newId(),
    userId,
    nonce,
    action,
    ...(source === 'remote' ? { path: 'bridge', source: 'app' } : { path: 'ble', source }),
    ...endingOf(outcome),
    at: occurredAt,
  }));
  const created = new Set(rows.map(({ id }) => id));
  for (const { id } of await upsertRuns(tx, { lockId, now: services.now(), runs: JSON.stringify(rows) })) {
    if (!created.has(id)) services.wakeups.wakeAfter(tx, commandTopic(id));
  }
}

export async function timeOutCommands(db: Db, condition?: SQL): Promise<void> {
  await db
    .update(commands)
    .set({ status: 'timeout', finishedAt: commands.deadline })
    .where(and(isNull(commands.finishedAt), condition));
}

/** Reads show a time-out from the deadline on, so no process has to survive to write it. This only tidies up. */
export const closeOverdueCommands: PeriodicTask = {
  name: 'close-overdue-commands',
  everyMs: MINUTE_MS,
  run: (services) => timeOutCommands(services.db, lte(commands.deadline, services.now())),
};
