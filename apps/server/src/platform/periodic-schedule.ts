import { HOUR_MS } from '@smart-lock/protocol';
import { sql } from 'drizzle-orm';
import { statement } from './database';
import type { PeriodicTask, Services } from './services';

const taskName = sql.placeholder('name');

// A start in the future means that the clock was set back, which must not stop the task until it catches up.
const claimRun = statement<
  { name: string; now: Date; due: Date; ahead: Date },
  { won: boolean; previous: Date | null }
>(
  'claim_periodic_run',
  sql`with claimed as (
        insert into periodic_runs as run values (${taskName}, ${sql.placeholder('now')})
        on conflict (name) do update set started_at = excluded.started_at
        where run.started_at <= ${sql.placeholder('due')} or run.started_at >= ${sql.placeholder('ahead')}
        returning name)
      select exists (select from claimed) as won,
        (select started_at from periodic_runs where name = ${taskName}) as previous`,
);

/** Says when each periodic task is due, and gives each run to one process. */
export class PeriodicSchedule {
  readonly tasks: readonly PeriodicTask[];
  private readonly services: Services;
  private readonly shared: boolean;
  private readonly lastStarts = new Map<string, number>();

  /** `shared` says whether other processes may use the same database. */
  constructor(services: Services, tasks: readonly PeriodicTask[], shared: boolean) {
    this.services = services;
    this.tasks = tasks;
    this.shared = shared;
  }

  due(): PeriodicTask[] {
    const now = this.services.clock.now();
    return this.tasks.filter(
      ({ name, everyMs }) => Math.abs(now - (this.lastStarts.get(name) ?? 0)) >= everyMs,
    );
  }

  async claim({ name, everyMs }: PeriodicTask): Promise<boolean> {
    const now = this.services.clock.now();
    // A lone process need not record its frequent runs, which would wear out an idle Raspberry Pi's card.
    if (!this.shared && everyMs < HOUR_MS) {
      this.lastStarts.set(name, now);
      return true;
    }
    const times = { now: new Date(now), due: new Date(now - everyMs), ahead: new Date(now + everyMs) };
    const [run] = await claimRun(this.services.db, { name, ...times });
    this.lastStarts.set(name, run?.won ? now : (run?.previous?.getTime() ?? now));
    return run?.won ?? false;
  }
}
