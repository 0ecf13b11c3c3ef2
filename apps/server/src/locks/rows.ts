import type { LockKey } from '@smart-lock/protocol';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { lockTopic } from '../live/topics';
import { notFound, statement, type Services, type Tx } from '../platform';
import { locks, type LockRow } from './schema';

/** Selects a `LockRow` in a prepared statement. The driver would give bigints as strings. */
export const lockRowColumns: SQL = sql.join(
  Object.entries(getTableColumns(locks)).map(
    ([name, column]) =>
      sql`${column}${sql.raw(column.getSQLType() === 'bigint' ? '::float8' : '')} as ${sql.identifier(name)}`,
  ),
  sql`, `,
);

const selectForUpdate = statement<{ lockId: string }, LockRow>(
  'hold_lock',
  sql`select ${lockRowColumns} from locks where id = ${sql.placeholder('lockId')} for no key update`,
);

/** Takes the lock's row for the rest of the transaction. Whatever changes a lock, its feed or its keys starts here. */
export async function holdLock(tx: Tx, lockId: string): Promise<LockRow> {
  const [lock] = await selectForUpdate(tx, { lockId });
  if (!lock) throw notFound('lock');
  return lock;
}

/** The same for many, as a subquery of ids. One order for all keeps two transactions from waiting on each other. */
export function heldLockIds(condition: SQL): SQL {
  return sql`(select id from locks where ${condition} order by id for no key update)`;
}

export function amongIds(ids: readonly string[]): SQL {
  return sql`any(${sql.param(ids)}::uuid[])`;
}

/** Holds the locks that meet the condition, and tells open apps to read them again. Returns their ids. */
export async function touchLocks(services: Services, tx: Tx, condition: SQL): Promise<string[]> {
  const { rows } = await tx.execute<{ id: string }>(
    sql`update locks set feed_number = feed_number + 1 where id in ${heldLockIds(condition)} returning id`,
  );
  for (const { id } of rows) services.wakeups.wakeAfter(tx, lockTopic(id));
  return rows.map(({ id }) => id);
}

export function encryptLockKey(services: Services, lockId: string, lockKey: LockKey): Uint8Array {
  return services.masterKey.encrypt(lockKey, `lock-key:${lockId}`);
}

/** Undefined for a third-party lock. */
export function lockKeyOf(services: Services, lock: Pick<LockRow, 'id' | 'lockKey'>): LockKey | undefined {
  // A plain array, because `slice` on a Buffer does not copy.
  return lock.lockKey
    ? new Uint8Array(services.masterKey.decrypt(lock.lockKey, `lock-key:${lock.id}`))
    : undefined;
}
