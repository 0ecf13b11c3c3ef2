import type { Fetch } from '@smart-lock/api';
import type { Clock, Peripheral, Radio, RandomBytes } from '@smart-lock/protocol';
import type { WIFI_FAILURES, WifiNetwork } from '@smart-lock/protocol/pairing';
import type { DriverFactory } from './driver';
import type { Log } from './log';

/** One record of JSON text. It holds the bridge's own key, and no key to a lock. */
export interface BridgeStorage {
  read(): Promise<string | undefined>;
  /** Resolves once durable. After a power cut the record is the old text or the new, never a mix. */
  write(text: string): Promise<void>;
}

export type WifiResult = 'joined' | (typeof WIFI_FAILURES)[number];

export interface Wifi {
  /** A failure leaves the network that the bridge had before. */
  join(network: WifiNetwork): Promise<WifiResult>;
}

export interface BridgePorts {
  clock: Clock;
  randomBytes: RandomBytes;
  fetch: Fetch;
  log: Log;
  storage: BridgeStorage;
  /** Without it, the bridge serves third-party locks alone. */
  radio?: Radio;
  /** Without it, the bridge can be linked by code alone. */
  peripheral?: Peripheral;
  wifi?: Wifi;
  /** Drivers besides the one for our own locks. */
  drivers?: DriverFactory[];
}
