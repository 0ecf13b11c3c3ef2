import { SECOND_MS, type Cancel } from '@smart-lock/protocol';
import { JOBS_TOPIC, type JobStore, type StoredJob } from './job-store';
import type { PeriodicSchedule } from './periodic-schedule';
import type { Job, PeriodicTask, Services } from './services';

const POLL_MS = 5 * SECOND_MS;
/** Jobs of one queue that run at once in one process. */
const CONCURRENCY = 10;
/** Lets the request that queued a job be answered first, and gathers the jobs of a busy moment into one fetch. */
const GATHER_MS = 25;

/** Runs queued jobs and periodic tasks. Each queue and task has its own lane, so a slow one delays no other. */
export class JobRunner {
  private readonly services: Services;
  private readonly store: JobStore;
  private readonly jobs: Map<string, Job<never>>;
  private readonly schedule: PeriodicSchedule;
  private readonly lanes = new Map<string, Promise<void>>();
  private readonly pollMs: number;
  private unsubscribe: Cancel | undefined;
  private cancelPoll: Cancel | undefined;
  private pollAt = Infinity;
  private stopped = false;

  constructor(services: Services, store: JobStore, jobs: readonly Job<never>[], schedule: PeriodicSchedule) {
    this.services = services;
    this.store = store;
    this.jobs = new Map(jobs.map((job) => [job.name, job]));
    this.schedule = schedule;
    this.pollMs = Math.min(POLL_MS, ...schedule.tasks.map(({ everyMs }) => everyMs));
  }

  start(): void {
    this.unsubscribe = this.services.wakeups.subscribe(JOBS_TOPIC, () => this.pollIn(GATHER_MS));
    this.pollIn(0);
  }

  /** Resolves once nothing is left that is due, including what the jobs themselves queued. */
  async runDue(): Promise<void> {
    await Promise.all(this.lanes.values());
    for (const task of this.schedule.due()) await this.inLane(task.name, () => this.runTask(task));
    for (let due = await this.dueJobs(); due.length > 0 && !this.stopped; due = await this.dueJobs()) {
      for (const job of due) await this.inLane(job.name, () => this.drain(job));
    }
    await Promise.all(this.lanes.values());
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.unsubscribe?.();
    this.cancelPoll?.();
    await Promise.all(this.lanes.values());
  }

  private pollIn(delayMs: number): void {
    const { clock } = this.services;
    if (this.stopped || this.pollAt <= clock.monotonic() + delayMs) return;
    this.cancelPoll?.();
    this.pollAt = clock.monotonic() + delayMs;
    this.cancelPoll = clock.after(delayMs, () => {
      this.pollAt = Infinity;
      const busy = this.lanes.has('poll');
      void this.inLane('poll', () => this.poll()).then(() => this.pollIn(busy ? GATHER_MS : this.pollMs));
    });
  }

  private async poll(): Promise<void> {
    for (const task of this.schedule.due()) void this.inLane(task.name, () => this.runTask(task));
    for (const job of await this.dueJobs()) void this.inLane(job.name, () => this.drain(job));
  }

  private inLane(name: string, work: () => Promise<void>): Promise<void> {
    const running = this.lanes.get(name);
    if (running || this.stopped) return running ?? Promise.resolve();
    const lane = work()
      .catch((error: unknown) => this.services.log.error({ err: error, job: name }, 'Background work failed'))
      .finally(() => this.lanes.delete(name));
    this.lanes.set(name, lane);
    return lane;
  }

  private async runTask(task: PeriodicTask): Promise<void> {
    if (await this.schedule.claim(task)) await task.run(this.services);
  }

  private async dueJobs(): Promise<Job<never>[]> {
    return (await this.store.due()).flatMap((name) => this.jobs.get(name) ?? []);
  }

  /** Keeps its places filled, so that one slow mail server or webhook holds only its own. */
  private async drain(job: Job<never>): Promise<void> {
    const running = new Set<Promise<void>>();
    let refill: (() => void) | undefined;
    const unsubscribe = this.services.wakeups.subscribe(JOBS_TOPIC, () => refill?.());
    try {
      while (!this.stopped) {
        const free = CONCURRENCY - running.size;
        const taken = free > 0 ? await this.store.take(job.name, free) : [];
        if (taken.length === 0 && running.size === 0) return;
        for (const stored of taken) {
          const run: Promise<void> = this.runJob(job, stored).finally(() => {
            running.delete(run);
            refill?.();
          });
          running.add(run);
        }
        await new Promise<void>((resolve) => (refill = resolve));
      }
    } finally {
      unsubscribe();
      await Promise.all(running);
    }
  }

  private async runJob(job: Job<never>, stored: StoredJob): Promise<void> {
    const { log } = this.services;
    const attempt = { number: stored.retryCount + 1, last: stored.retryCount >= stored.retryLimit };
    try {
      await job.run(this.services, this.store.dataOf(stored) as never, attempt);
      await this.store.finish(stored);
    } catch (error) {
      const facts = { err: error, job: job.name, attempt: attempt.number };
      if (attempt.last) log.error(facts, 'A job failed for the last time');
      else log.warn(facts, 'A job failed and will be retried');
      // If even this fails, the job counts as abandoned and is requeued later.
      await this.store.fail(stored).catch(() => undefined);
    }
  }
}
