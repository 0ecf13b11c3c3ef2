import type { Clock, RandomBytes } from '@smart-lock/protocol';
import type { HubSettings } from '../config';
import type { Log } from '../log';
import type { Hub } from './hub';

export interface HubHost {
  clock: Clock;
  randomBytes: RandomBytes;
  log: Log;
  /** Where a hub may keep files of its own. */
  folder: string;
}

const MATTER_PACKAGE = '@matter/main@0.18';

/** Loads a hub's code, and with it its libraries, only when the configuration names it. */
export async function loadHub(settings: HubSettings, host: HubHost): Promise<Hub> {
  switch (settings.driver) {
    case 'zwave':
      return (await import('./zwave')).zwaveHub(settings, host.clock);
    case 'home-assistant':
      return (await import('./home-assistant')).homeAssistantHub(settings);
    case 'nuki': {
      const [{ connectMqtt }, { nukiDialect }] = await Promise.all([import('./mqtt'), import('./nuki')]);
      return (events) => connectMqtt(settings, events, (broker) => nukiDialect(settings, events, broker));
    }
    case 'zigbee2mqtt': {
      const [{ connectMqtt }, { zigbeeDialect }] = await Promise.all([
        import('./mqtt'),
        import('./zigbee2mqtt'),
      ]);
      return (events) => connectMqtt(settings, events, (broker) => zigbeeDialect(settings, events, broker));
    }
    case 'matter': {
      const { matterHub } = await import('./matter').catch((cause: NodeJS.ErrnoException) => {
        if (cause.code !== 'ERR_MODULE_NOT_FOUND') throw cause;
        throw new Error(
          `The Matter driver needs one more package. Install ${MATTER_PACKAGE} beside smart-lock.`,
        );
      });
      return matterHub(settings, host);
    }
  }
}
