import type { RandomBytes } from '@smart-lock/protocol';
import type { Server } from '@smart-lock/server';
import type { VirtualAir } from '@smart-lock/simulator';
import type { Shelf } from './shelf';
import type { WorldTime } from './time';

/** What every thing in the house has around it. */
export interface Surroundings {
  air: VirtualAir;
  time: WorldTime;
  randomBytes: RandomBytes;
  shelf: Shelf;
  server(): Server;
  /** Has the house saved and drawn again. */
  changed(): void;
}
