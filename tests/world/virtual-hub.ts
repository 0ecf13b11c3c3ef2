import type { LockAction } from '@smart-lock/protocol';
import { hubDriver } from '../../apps/bridge/src/hubs/hub-driver';
import { STATE_AFTER } from '../../apps/bridge/src/hubs/hub';

/** Another maker's lock behind the bridge's shipped hub driver. It does as it is told. */
export function virtualHub() {
  const commands: LockAction[] = [];
  const driver = hubDriver('virtual', (events) => ({
    ready: Promise.resolve().then(() => {
      events.locks([{ id: 'side', name: 'Side door' }]);
      events.state('side', 'locked');
    }),
    ping: async () => undefined,
    async send(id, action) {
      commands.push(action);
      events.state(id, STATE_AFTER[action]);
    },
    close: async () => undefined,
  }));
  return { driver, commands };
}
