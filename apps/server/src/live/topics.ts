import type { Services, Tx } from '../platform';

export const lockTopic = (lockId: string): string => `lock:${lockId}`;
export const userTopic = (userId: string): string => `user:${userId}`;
export const bridgeTopic = (bridgeId: string): string => `bridge:${bridgeId}`;
export const commandTopic = (commandId: string): string => `command:${commandId}`;

/** Ends the live poll of the user's open apps, so that they look for new locks and invites. */
export function wakeUser(services: Services, tx: Tx, userId: string): void {
  services.wakeups.wakeAfter(tx, userTopic(userId));
}
