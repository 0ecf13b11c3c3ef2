import { z } from 'zod';

export const roleSchema = z.enum(['owner', 'admin', 'guest']);
export type Role = z.infer<typeof roleSchema>;

const HOLDERS = {
  /** See the lock and one's own events. Locking and unlocking also need the schedule. */
  use: ['owner', 'admin', 'guest'],
  viewAllActivity: ['owner', 'admin'],
  enterInLockdown: ['owner', 'admin'],
  manageGuests: ['owner', 'admin'],
  /** Rename, calibrate, and set the relock time. */
  configure: ['owner', 'admin'],
  manageAdmins: ['owner'],
  manageBridge: ['owner'],
  /** Both would let an admin widen their own access. */
  setOfflineAccess: ['owner'],
  setTimezone: ['owner'],
  transfer: ['owner'],
  remove: ['owner'],
  leave: ['admin', 'guest'],
} satisfies Record<string, Role[]>;

export type Ability = keyof typeof HOLDERS;

export function rolesThatCan(ability: Ability): readonly Role[] {
  return HOLDERS[ability];
}

export function can(role: Role, ability: Ability): boolean {
  return rolesThatCan(ability).includes(role);
}

/** Whether `actor` may invite, edit and revoke people of the `target` role. */
export function canManage(actor: Role, target: Role): boolean {
  return target !== 'owner' && can(actor, target === 'admin' ? 'manageAdmins' : 'manageGuests');
}

const RANK: Record<Role, number> = { guest: 0, admin: 1, owner: 2 };

export function outranks(role: Role, other: Role): boolean {
  return RANK[role] > RANK[other];
}
