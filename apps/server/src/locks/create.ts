import { SENSE_RADIUS_M } from '@smart-lock/api';
import { addOwner } from '../access/lock-lifecycle';
import { wakeUser } from '../live/topics';
import { onlyRow, type Services, type Tx } from '../platform';
import { locks, type LockRow } from './schema';

const STRIKE_PULSE_SEC = 5;

type NewLock = Omit<typeof locks.$inferInsert, 'senseRadiusM' | 'autoRelockSec' | 'createdAt'> & {
  ownerId: string;
};

/** How long an access unit's strike stays released. It cannot be "never", so 0 stands for the default. */
export function strikePulseSec({ autoRelockSec }: Pick<LockRow, 'autoRelockSec'>): number {
  return autoRelockSec || STRIKE_PULSE_SEC;
}

export async function createLock(services: Services, tx: Tx, lock: NewLock): Promise<LockRow> {
  const defaults = {
    senseRadiusM: SENSE_RADIUS_M.default,
    autoRelockSec: lock.type === 'access' ? STRIKE_PULSE_SEC : 0,
    createdAt: services.now(),
  };
  const created = onlyRow(
    await tx
      .insert(locks)
      .values({ ...defaults, ...lock })
      .returning(),
  );
  await addOwner(services, tx, lock.id, lock.ownerId);
  wakeUser(services, tx, lock.ownerId);
  return created;
}
