import type { Cancel } from '@smart-lock/protocol';

export interface Timer {
  due: number;
  task: () => void;
}

/** Timers by due time and, within one instant, in the order that they were set. */
export class TimerQueue<T extends Timer = Timer> {
  /** Latest first, so that the next one pops off the end. */
  private readonly timers: T[] = [];

  get next(): T | undefined {
    return this.timers.at(-1);
  }

  add(timer: T): Cancel {
    this.timers.splice(this.timers.findLastIndex(({ due }) => due > timer.due) + 1, 0, timer);
    return () => this.remove(timer);
  }

  remove(timer: T): void {
    const index = this.timers.lastIndexOf(timer);
    if (index >= 0) this.timers.splice(index, 1);
  }

  earliest(matches: (timer: T) => boolean): T | undefined {
    return this.timers.findLast(matches);
  }
}
