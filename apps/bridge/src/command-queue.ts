import type { BridgeWork, CommandFailure } from '@smart-lock/api';
import { sleep } from '@smart-lock/protocol';
import type { DriverContext, RemoteCommand } from './driver';
import { reasonOf } from './log';

export interface CommandQueue {
  add(command: BridgeWork['commands'][number]): void;
  /** Commands that the server need not offer again. */
  known(): string[];
}

type Run = (lockId: string, command: RemoteCommand) => Promise<CommandFailure | undefined>;

/** Runs each lock's commands in turn, and different locks' side by side. */
export function createCommandQueue(
  run: Run,
  { clock, log, call }: Pick<DriverContext, 'clock' | 'log' | 'call'>,
  stopping: AbortSignal,
): CommandQueue {
  const known = new Set<string>();
  const tails = new Map<string, Promise<void>>();

  async function attempt(lockId: string, command: RemoteCommand): Promise<void> {
    const { id, deadline } = command;
    try {
      if (stopping.aborted) return;
      const reason = clock.monotonic() < deadline ? await run(lockId, command) : 'unreachable';
      if (reason && !stopping.aborted) {
        log.warn({ lockId, commandId: id, reason }, 'A command failed');
        await call((api, signal) => api.failBridgeCommand({ params: { id }, body: { reason }, signal }));
      }
      known.delete(id);
    } catch (error) {
      if (stopping.aborted) return;
      log.warn({ lockId, commandId: id, reason: reasonOf(error) }, 'A command was left to time out');
      // The server may still have it queued, and would offer it again at once.
      void sleep(clock, Math.max(0, deadline - clock.monotonic()), stopping).then(() => known.delete(id));
    }
  }

  return {
    add({ id, lockId, action, timeLeftMs }) {
      if (known.has(id)) return;
      known.add(id);
      const command = { id, action, deadline: clock.monotonic() + timeLeftMs };
      const ahead = tails.get(lockId) ?? Promise.resolve();
      tails.set(
        lockId,
        ahead.then(() => attempt(lockId, command)),
      );
    },
    known: () => [...known],
  };
}
