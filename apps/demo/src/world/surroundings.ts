import type { Fetch } from '@smart-lock/api';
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
  /** Reaches the demo's own server, whatever host the address names. */
  fetch: Fetch;
  /** Has the house saved and drawn again. */
  changed(): void;
}
