import { scanForBridges, type FoundBridge } from '@smart-lock/lock-client/pairing';
import { SECOND_MS, sleep, type Cancel } from '@smart-lock/protocol';
import type { Core } from '../core';
import type { Nearby } from '../locks/nearby';
import type { Visits } from '../locks/visits';
import { MESSAGES } from '../messages';
import type { Discovery, NearbyDevice } from '../state';
import { IDLE_DISCOVERY } from '../store';
import { firstOf, withTimeLimit } from '../waiting';

const SCAN_MS = 20 * SECOND_MS;

/** The scan for unclaimed locks, or for bridges in pairing mode. */
export class Discoverer {
  /** A bridge is connected to by its platform handle, which only a scan gives. */
  readonly bridges = new Map<string, FoundBridge>();
  private current: AbortController | undefined;

  constructor(
    private readonly core: Core,
    private readonly nearby: Nearby,
    private readonly visits: Visits,
  ) {}

  start(kind: 'lock' | 'bridge'): Cancel {
    const { core } = this;
    this.current?.abort();
    const run = (this.current = new AbortController());
    core.set({ discovery: { ...IDLE_DISCOVERY, status: 'scanning' } });
    core.detach(
      withTimeLimit(core.clock, Infinity, [run.signal, core.signal], (signal) => this.scan(kind, signal)),
    );
    return () => {
      run.abort();
      if (this.current === run) core.set({ discovery: IDLE_DISCOVERY });
    };
  }

  private async scan(kind: 'lock' | 'bridge', signal: AbortSignal): Promise<void> {
    const { core } = this;
    const show = (changes: Partial<Discovery>): void => {
      if (!signal.aborted) core.set({ discovery: { ...core.state.discovery, ...changes } });
    };
    core.set({ bluetooth: await core.ports.radio.requestPermission() });
    if (core.state.bluetooth !== 'ready') {
      show({ status: 'blocked' });
      await firstOf<void>(signal, (deliver) =>
        core.store.subscribe(({ bluetooth }) => bluetooth === 'ready' && deliver()),
      );
      show({ status: 'scanning' });
    }
    if (signal.aborted) return;

    const stop = this.listen(kind, (device) => {
      const { found } = core.state.discovery;
      if (!found.some(({ hardwareId }) => hardwareId === device.hardwareId))
        show({ found: [...found, device] });
    });
    await sleep(core.clock, SCAN_MS, signal);
    stop();
    const nothing = kind === 'lock' ? MESSAGES.noLockFound : MESSAGES.noBridgeFound;
    show({ status: 'finished', problem: core.state.discovery.found.length === 0 ? nothing : null });
  }

  private listen(kind: 'lock' | 'bridge', onFound: (device: NearbyDevice) => void): Cancel {
    if (kind === 'bridge') {
      return scanForBridges(this.core.ports.radio, (bridge) => {
        this.bridges.set(bridge.hardwareId, bridge);
        onFound({ hardwareId: bridge.hardwareId, type: 'bridge', rssi: bridge.rssi });
      });
    }
    // A lock that the user has removed becomes claimable once a visit has told it so.
    const stopVisits = this.visits.followNews();
    const stopScan = this.nearby.watch(({ hardwareId, type, claimed, rssi }) => {
      if (!claimed) onFound({ hardwareId, type, rssi });
    });
    return () => {
      stopVisits();
      stopScan();
    };
  }
}
