import type { Cancel } from '@smart-lock/protocol';
import type { Core } from './core';

/** Work that runs only while the app is on screen and its condition holds. */
export interface ForegroundTask {
  wanted(): boolean;
  start(): Cancel;
}

export class Foreground {
  private active = false;
  private readonly running = new Map<ForegroundTask, Cancel>();
  private readonly tasks: ForegroundTask[] = [];

  constructor(core: Core) {
    core.watch(['user', 'locks', 'bluetooth'], () => this.update());
    core.disposed.add(() => this.set(false));
  }

  add(task: ForegroundTask): void {
    this.tasks.push(task);
  }

  set(active: boolean): void {
    this.active = active;
    this.update();
  }

  get isActive(): boolean {
    return this.active;
  }

  restart(task: ForegroundTask): void {
    this.stop(task);
    this.update();
  }

  private update(): void {
    for (const task of this.tasks) {
      if (!this.active || !task.wanted()) this.stop(task);
      else if (!this.running.has(task)) this.running.set(task, task.start());
    }
  }

  private stop(task: ForegroundTask): void {
    const stop = this.running.get(task);
    this.running.delete(task);
    stop?.();
  }
}
