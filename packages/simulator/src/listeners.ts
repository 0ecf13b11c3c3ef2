import type { Cancel } from '@smart-lock/protocol';

export class Listeners<Event = void> {
  private readonly entries = new Set<{ listener: (event: Event) => void }>();

  add(listener: (event: Event) => void): Cancel {
    const entry = { listener };
    this.entries.add(entry);
    return () => void this.entries.delete(entry);
  }

  /** Those added meanwhile wait for the next event; those removed meanwhile hear no more. */
  emit(event: Event): void {
    for (const entry of Array.from(this.entries)) if (this.entries.has(entry)) entry.listener(event);
  }
}
