// A radio used across a socket. Scans and links go by numbers that the user's end picks; packets are base64.
import type { RadioFailure, RadioService, RadioStatus, Sighting } from '@smart-lock/protocol';

export interface RadioCalls {
  radioStatus(): Promise<RadioStatus>;
  requestRadioPermission(): Promise<RadioStatus>;
  startScan(scanId: number, service: RadioService): void;
  connect(
    linkId: number,
    deviceId: string,
    service: RadioService,
  ): Promise<{ mtu: number } | { failure: RadioFailure }>;
  send(linkId: number, packet: string): Promise<{ failure?: RadioFailure }>;
  /** Ends a scan, a link or an attempt to connect. */
  end(id: number): void;
}

export interface RadioEvents {
  statusChanged(status: RadioStatus): void;
  sighted(scanId: number, sighting: Sighting): void;
  received(linkId: number, packet: string): void;
  linkEnded(linkId: number): void;
}
