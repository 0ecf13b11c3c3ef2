type Listener = (event: never) => unknown;

/** The event side of an Expo native module. */
export class Emitter {
  readonly __expo_module_name__ = 'Fake';
  private readonly listeners = new Set<{ event: string; listener: Listener }>();

  addListener(event: string, listener: Listener) {
    const entry = { event, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  emit(event: string, body?: unknown): void {
    for (const entry of Array.from(this.listeners)) if (entry.event === event) entry.listener(body as never);
  }
}
