import {
  type Cancel,
  type Link,
  type LinkListener,
  MAX_ADVERTISED_NAME_LENGTH,
  type Peripheral,
  RadioError,
  type RadioService,
} from '@smart-lock/protocol';
import type { AirLink } from './air-link';

export class VirtualPeripheral implements Peripheral {
  readonly links = new Set<AirLink>();
  name: string | undefined;
  served: { service: RadioService; accept: (link: Link) => LinkListener } | undefined;

  constructor(
    readonly deviceId: string,
    readonly slots: number,
    private readonly onAdvertise: () => void,
  ) {}

  /** Like real ones, it falls silent while all its slots are taken. */
  offers(service: RadioService): boolean {
    return (
      this.served?.service.uuid === service.uuid && this.name !== undefined && this.links.size < this.slots
    );
  }

  serve(service: RadioService, accept: (link: Link) => LinkListener): Cancel {
    const served = { service, accept };
    this.served = served;
    return () => {
      if (this.served !== served) return;
      this.served = this.name = undefined;
      for (const link of this.links) link.sever();
    };
  }

  advertise(name: string): void {
    if (name.length > MAX_ADVERTISED_NAME_LENGTH) throw new RadioError('too_long');
    this.name = name;
    this.onAdvertise();
  }
}
