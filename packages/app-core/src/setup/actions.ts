import { pairBridge } from '@smart-lock/lock-client/pairing';
import { wifiNetwork } from '@smart-lock/protocol/pairing';
import type { Core } from '../core';
import type { Keys } from '../locks/keys';
import type { Nearby } from '../locks/nearby';
import type { Roster } from '../locks/roster';
import type { Visits } from '../locks/visits';
import { MESSAGES } from '../messages';
import { PhoneError } from '../outcome';
import type { SetupActions } from '../phone';
import { homeFix } from '../position';
import { createClaimer } from './claim';
import { Discoverer } from './discovery';

interface SetupParts {
  core: Core;
  roster: Roster;
  keys: Keys;
  nearby: Nearby;
  visits: Visits;
}

export function createSetup(parts: SetupParts): SetupActions {
  const { core, roster, nearby, visits } = parts;
  const discoverer = new Discoverer(core, nearby, visits);
  return {
    discover: (kind) => discoverer.start(kind),
    async locateHome() {
      const { lat, lng } = await homeFix(core);
      return { lat, lng };
    },
    claimLock: createClaimer(parts),
    async pairBridge({ lockId, hardwareId, wifi }) {
      const bridge = discoverer.bridges.get(hardwareId);
      if (!bridge) throw new PhoneError('unreachable', MESSAGES.noBridgeFound);
      const [wifiIssue] = wifiNetwork.optional().safeParse(wifi).error?.issues ?? [];
      if (wifiIssue) throw new PhoneError('bad_network', wifiIssue.message);
      const { code } = await core.api.createBridgeCode({ body: { lockId } });
      const result = await pairBridge(core.ports, bridge, { serverUrl: core.state.serverUrl, code, wifi });
      if (!result.ok) throw new PhoneError(result.reason, result.message);
      await core.quietly(roster.reload(lockId));
    },
  };
}
