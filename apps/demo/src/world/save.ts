import { randomId, type RandomBytes } from '@smart-lock/protocol';
import type { PhoneSettings } from '../changes';
import type { SavedBridge } from './bridge';
import type { SavedDoor } from './door';
import { NEW_PHONE } from './phone';

export interface SavedHouse {
  worldId: string;
  clockOffsetMs: number;
  doors: SavedDoor[];
  bridges: SavedBridge[];
  phones: Record<string, PhoneSettings>;
}

/** One unclaimed lock of each family, and a phone at the door. */
export function newHouse(randomBytes: RandomBytes): SavedHouse {
  return {
    worldId: randomId(randomBytes),
    clockOffsetMs: 0,
    doors: [
      { id: '1', name: 'Front door', type: 'bolt' },
      { id: '2', name: 'Studio', type: 'access' },
    ],
    bridges: [],
    phones: { 1: NEW_PHONE },
  };
}
