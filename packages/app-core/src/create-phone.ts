import { Feeds } from './activity/feeds';
import { Core } from './core';
import { Foreground, type ForegroundTask } from './foreground';
import { createLockActions } from './locks/actions';
import { holdSelectedLock } from './locks/held-link';
import { Keys } from './locks/keys';
import { followLive } from './locks/live';
import { Nearby } from './locks/nearby';
import { Operator } from './locks/operate';
import { Outbox } from './locks/outbox';
import { Roster } from './locks/roster';
import { Visits } from './locks/visits';
import { createOsEvents } from './os-events';
import { createPermissions } from './permissions';
import type { Phone } from './phone';
import type { PhonePorts } from './ports';
import { createRefresher } from './refresh';
import { createSenseActions } from './sense/actions';
import { createSense } from './sense/sense';
import { createSession } from './session';
import { createSetup } from './setup/actions';
import { createWidget } from './widget/widget';

/** Opens on the cache. It makes no request and starts no scan until the OS, or the user, asks for something. */
export function createPhone(ports: PhonePorts): Phone {
  const core = new Core(ports);
  const foreground = new Foreground(core);
  const permissions = createPermissions(core);
  const roster = new Roster(core);
  const keys = new Keys(core, roster);
  const outbox = new Outbox(core);
  const feeds = new Feeds(core, roster);
  const nearby = new Nearby(core);
  const visits = new Visits(core, keys, outbox, nearby);
  const basics = { core, foreground, permissions, roster, keys, outbox, feeds, nearby, visits };
  const operator = new Operator({ ...basics, isLooking: () => foreground.isActive });
  const refresher = createRefresher(basics);
  const parts = { ...basics, ...refresher, operator };
  const session = createSession(core, keys, outbox, refresher.refresh);
  const sense = createSense(parts);
  const widget = createWidget(core, operator);

  const live: ForegroundTask = {
    wanted: () => core.state.user !== null,
    start() {
      const controller = new AbortController();
      core.detach(followLive(parts, controller.signal));
      return () => controller.abort();
    },
  };
  foreground.add(live);
  foreground.add({
    wanted: () => core.state.bluetooth === 'ready' && core.state.locks.some(({ driver }) => driver === null),
    start() {
      nearby.search();
      const stops = [visits.followNews(), holdSelectedLock(core, nearby, visits)];
      return () => stops.forEach((stop) => stop());
    },
  });

  core.disposed.add(
    ports.network.watch((online) => {
      core.set({ online });
      // A poll that was waiting on the old connection will never be answered.
      foreground.restart(live);
      if (online) void refresher.refresh();
    }),
  );

  const launched = Promise.all([core.quietly(session.restore()), permissions.reread()]).then(sense.start);
  const os = createOsEvents({ ...parts, refresher, sense, widget, launched });
  core.disposed.add(ports.events(os));

  return {
    store: core.store,
    api: core.api,
    clock: core.clock,
    session,
    locks: createLockActions({ ...parts, requestBluetooth: permissions.requestBluetooth }),
    setup: createSetup(parts),
    activity: feeds,
    sense: createSenseActions(parts),
    widget,
    permissions,
    os,
    arrived: () => core.set({ destination: null }),
    dispose: () => core.dispose(),
  };
}
