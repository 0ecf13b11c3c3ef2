import type { Ticket } from './ticket';

/** Ends the tickets that were issued below `version` and expire no later than `until`. */
export interface RevocationFloor {
  version: number;
  until: number;
}

/** Ends this key's tickets that were issued below `version`. The last of them expires at `until`. */
export interface Revocation extends RevocationFloor {
  keyId: string;
}

export interface Revocations {
  revocations: Revocation[];
  /** Applies to every key. */
  floor: RevocationFloor;
}

/** 32 KB in a lock's storage, however many members it has. */
export const MAX_REVOCATIONS = 2048;
export const NO_FLOOR: RevocationFloor = { version: 0, until: 0 };

function widest(a: RevocationFloor, b: RevocationFloor): RevocationFloor {
  return { version: Math.max(a.version, b.version), until: Math.max(a.until, b.until) };
}

/**
 * The union, newest first. Past MAX_REVOCATIONS, those that end soonest fold into the floor. Nothing revoked
 * ever comes back; at worst, others with equally old tickets have to fetch new ones.
 */
export function mergeRevocations(...lists: Revocations[]): Revocations {
  const byKey = new Map<string, Revocation>();
  for (const revocation of lists.flatMap((list) => list.revocations)) {
    const { keyId } = revocation;
    byKey.set(keyId, { keyId, ...widest(revocation, byKey.get(keyId) ?? NO_FLOOR) });
  }
  const kept = [...byKey.values()].sort((a, b) => b.until - a.until || (a.keyId < b.keyId ? -1 : 1));
  const folded = kept.splice(MAX_REVOCATIONS);
  return {
    revocations: kept.sort((a, b) => b.version - a.version),
    floor: [...lists.map((list) => list.floor), ...folded].reduce(widest, NO_FLOOR),
  };
}

export function isRevoked(ticket: Ticket, { revocations, floor }: Revocations): boolean {
  if (ticket.policyVersion < floor.version && ticket.expiresAt <= floor.until) return true;
  return revocations.some(({ keyId, version }) => keyId === ticket.keyId && ticket.policyVersion < version);
}
