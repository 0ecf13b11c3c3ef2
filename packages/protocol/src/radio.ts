import type { Cancel } from './ports';

/** A GATT service with one characteristic that the central writes and one that notifies it. */
export interface RadioService {
  /** Lower-case, with dashes. */
  uuid: string;
  writeUuid: string;
  notifyUuid: string;
}

/** `undetermined` means that the user has not been asked for permission yet. */
export type RadioStatus = 'ready' | 'off' | 'undetermined' | 'denied' | 'unsupported';

/**
 * Flags and a 128-bit service UUID take 21 of the primary advertisement's 31 bytes, so all else travels as
 * the local name in the scan response. The name is also the one field that Web Bluetooth always shows.
 */
export const MAX_ADVERTISED_NAME_LENGTH = 29;
export const MIN_MTU = 23;
/** What the attribute protocol keeps of each packet for itself. */
export const ATT_HEADER_BYTES = 3;

export interface Sighting {
  /** The platform's handle for `connect`. It need not be a MAC, and differs from phone to phone. */
  deviceId: string;
  /** The local name from the advertisement itself, not the one that the system has cached. */
  name: string;
  /** In dBm, or null where the platform cannot tell (HCI's 127, Web Bluetooth). */
  rssi: number | null;
}

export interface LinkListener {
  onPacket(packet: Uint8Array): void;
  /** Called once when the link ends, whichever side ended it. */
  onClose(): void;
}

/** One connection, as either end sees it. */
export interface Link {
  /** The negotiated MTU. A packet holds at most `mtu - ATT_HEADER_BYTES` bytes. */
  readonly mtu: number;
  /** One write or notification, never split. Await it before the next. Rejects once the link has ended. */
  send(packet: Uint8Array): Promise<void>;
  /** Calling it twice is harmless. */
  close(): void;
}

/** The central's side: a phone, a browser or a bridge. */
export interface Radio {
  status(): Promise<RadioStatus>;
  /** Shows the system's prompt where there is one. */
  requestPermission(): Promise<RadioStatus>;
  onStatus(listener: (status: RadioStatus) => void): Cancel;
  /**
   * Reports advertisements of the service, repeats included, until cancelled. Several scans may run at once.
   * A scan is silent while the radio is not ready, and resumes by itself.
   */
  scan(service: RadioService, onSighting: (sighting: Sighting) => void): Cancel;
  /**
   * Connects, negotiates the MTU and subscribes. The first packet may reach the listener before the promise
   * resolves. It may wait for ever, so callers abort; it then rejects with a RadioError and leaves no link.
   */
  connect(
    deviceId: string,
    service: RadioService,
    listener: LinkListener,
    signal: AbortSignal,
  ): Promise<Link>;
}

/** The peripheral's side: a lock, or a bridge that is being paired. */
export interface Peripheral {
  /** How many centrals can be connected at once. */
  readonly slots: number;
  /** Offers the service. `accept` is called when a central subscribes. Cancelling ends links and advertising. */
  serve(service: RadioService, accept: (link: Link) => LinkListener): Cancel;
  /** Starts advertising the served service under this name, or changes the name. */
  advertise(name: string): void;
}

export type RadioFailure = 'not_ready' | 'unreachable' | 'aborted' | 'closed' | 'too_long';

export class RadioError extends Error {
  override readonly name = 'RadioError';

  constructor(
    readonly failure: RadioFailure,
    options?: ErrorOptions,
  ) {
    super(`Bluetooth failed: ${failure.replace('_', ' ')}`, options);
  }
}
