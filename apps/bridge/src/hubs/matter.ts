import {
  ControllerBehavior,
  Environment,
  LogDestination,
  Logger,
  LogLevel,
  NodeId,
  Seconds,
  ServerNode,
  type ClientNode,
  type Endpoint,
} from '@matter/main';
import { BasicInformationClient } from '@matter/main/behaviors/basic-information';
import { DoorLockClient } from '@matter/main/behaviors/door-lock';
import { PowerSourceClient } from '@matter/main/behaviors/power-source';
import { DoorLock } from '@matter/main/clusters/door-lock';
import { Invoke, InvokeResult, type ClientInvoke } from '@matter/main/protocol';
import { createHash } from 'node:crypto';
import { createBackoff } from '../backoff';
import type { SettingsOf } from '../config';
import { reasonOf } from '../log';
import type { Action, Hub, HubEvents, HubState, Operation } from './hub';
import type { HubHost } from './load';

const { AlarmCode, LockOperationType, LockState, OperationSource } = DoorLock;

const STATES = new Map<DoorLock.LockState | null, HubState>([
  [LockState.Locked, 'locked'],
  [LockState.Unlocked, 'unlocked'],
  [LockState.Unlatched, 'unlocked'],
  [LockState.NotFullyLocked, 'partway'],
]);
/** Unlatch is left out: a lock follows it with Unlock. */
const ACTIONS = new Map<DoorLock.LockOperationType, Action>([
  [LockOperationType.Lock, 'lock'],
  [LockOperationType.Unlock, 'unlock'],
]);
const METHODS = new Map<DoorLock.OperationSource, Operation['method']>([
  [OperationSource.Keypad, 'keypad'],
  [OperationSource.Rfid, 'keypad'],
  [OperationSource.Biometric, 'keypad'],
  [OperationSource.Aliro, 'keypad'],
  [OperationSource.Remote, 'remote'],
  [OperationSource.ProprietaryRemote, 'remote'],
]);
const JOIN_TIMEOUT = Seconds(60);

type LockSettings = SettingsOf<'matter'>['locks'][number];

interface MatterLock {
  name: string;
  peer: ClientNode;
  endpoint: Endpoint;
  tell(): void;
}

/** A code works once. Naming the node after it shows, at the next start, that this one has been used. */
function nodeIdOf({ pairingCode }: LockSettings): NodeId {
  return NodeId(createHash('sha256').update(pairingCode).digest().readUIntBE(0, 6) + 1);
}

async function commission(
  controller: ServerNode,
  lock: LockSettings,
  abort: AbortSignal,
): Promise<ClientNode> {
  const options = { pairingCode: lock.pairingCode, nodeId: nodeIdOf(lock), timeout: JOIN_TIMEOUT, abort };
  if (lock.ip) {
    const peer = await controller.peers.forDescriptor({
      addresses: [{ type: 'udp', ip: lock.ip, port: lock.port }],
    });
    await peer.commission(options);
    return peer;
  }
  const discovery = controller.peers.commission(options);
  const stop = (): void => discovery.stop();
  abort.addEventListener('abort', stop);
  return discovery.finally(() => abort.removeEventListener('abort', stop));
}

function watch(id: string, peer: ClientNode, endpoint: Endpoint, events: HubEvents): MatterLock {
  const power = [endpoint, ...peer.endpoints].find((each) => each.behaviors.has(PowerSourceClient));
  const lock = endpoint.eventsOf(DoorLockClient);

  function tell(): void {
    if (!peer.lifecycle.isConnected) return events.state(id, 'unavailable');
    events.state(id, STATES.get(endpoint.stateOf(DoorLockClient).lockState) ?? 'unavailable');
    const halfPercent = power?.stateOf(PowerSourceClient).batPercentRemaining;
    if (typeof halfPercent === 'number') events.battery(id, halfPercent / 2);
  }

  // While a subscription is being set up, the lock replays the events that it has stored.
  function operated(action: Operation['action'] | undefined, method: Operation['method'] = 'manual'): void {
    if (action && peer.lifecycle.isConnected) events.operation(id, { action, method });
  }

  peer.lifecycle.connectionStateChanged.on(tell);
  lock.lockState$Changed.on(tell);
  power?.eventsOf(PowerSourceClient).batPercentRemaining$Changed?.on(tell);
  lock.lockOperation.on((event) =>
    operated(ACTIONS.get(event.lockOperationType), METHODS.get(event.operationSource)),
  );
  lock.doorLockAlarm.on(({ alarmCode }) => operated(alarmCode === AlarmCode.LockJammed ? 'jam' : undefined));

  const { nodeLabel, productName } = peer.stateOf(BasicInformationClient);
  return { name: nodeLabel || productName, peer, endpoint, tell };
}

/** Matter door locks, with the bridge as one more controller beside the user's own. */
export function matterHub(settings: SettingsOf<'matter'>, host: HubHost): Hub {
  Logger.destinations.default = LogDestination({
    write: (text) => host.log.warn({ driver: 'matter' }, text),
  });
  Logger.level = LogLevel.ERROR;
  const environment = Environment.default;
  environment.vars.set('storage.path', host.folder);
  // Left alone, matter.js takes over the process's signals and exit code.
  for (const name of ['signals', 'exitcode', 'unhandlederrors'])
    environment.vars.set(`runtime.${name}`, false);

  return (events) => {
    const locks = new Map<string, MatterLock>();
    const problems = new Map<LockSettings, string>();
    const closing = new AbortController();
    const started = ServerNode.create(ServerNode.RootEndpoint.with(ControllerBehavior), {
      id: settings.name,
      environment,
      network: { port: 0 },
      commissioning: { enabled: false },
      controller: { adminFabricLabel: 'Smart Lock Controller' },
    }).then(async (node) => {
      await node.start();
      return node;
    });

    async function join(controller: ServerNode, wanted: LockSettings): Promise<void> {
      const nodeId = nodeIdOf(wanted);
      const peer =
        controller.peers.find(
          (each) => each.lifecycle.isCommissioned && each.peerAddress?.nodeId === nodeId,
        ) ?? (await commission(controller, wanted, closing.signal));
      const endpoints = [...peer.endpoints].filter((each) => each.behaviors.has(DoorLockClient));
      if (endpoints.length === 0) throw new Error('the device is not a door lock');
      for (const endpoint of endpoints) {
        const id = `${nodeId.toString(16)}/${endpoint.number}`;
        locks.set(id, watch(id, peer, endpoint, events));
      }
      events.locks([...locks].map(([id, { name }]) => ({ id, name })));
      for (const lock of locks.values()) lock.tell();
    }

    async function keepJoining(controller: ServerNode, wanted: LockSettings, index: number): Promise<void> {
      const backoff = createBackoff(host);
      while (!closing.signal.aborted) {
        problems.delete(wanted);
        await join(controller, wanted).catch((error: unknown) =>
          problems.set(
            wanted,
            `Lock ${index + 1} has not joined. Check its pairing code (${reasonOf(error)}).`,
          ),
        );
        events.problem([...problems.values()].join(' ') || undefined);
        if (!problems.has(wanted)) return;
        await backoff.wait(closing.signal);
      }
    }

    return {
      ready: started.then((controller) =>
        settings.locks.forEach((wanted, index) => void keepJoining(controller, wanted, index)),
      ),
      // There is no hub in between, and a door lock takes only commands that carry their own time limit.
      ping: () => started,
      async send(id, action, abort) {
        const lock = locks.get(id);
        if (!lock) throw new Error('The lock has not joined');
        const command = Invoke.ConcreteCommandRequest({
          endpoint: lock.endpoint,
          cluster: DoorLock,
          command: action === 'lock' ? 'lockDoor' : 'unlockDoor',
          fields: {},
        });
        // Without `abort`, matter.js would keep trying and deliver the command whenever the lock came back.
        const request: ClientInvoke = { ...Invoke({ commands: [command] }), abort };
        await InvokeResult.responseOfSingleCommand(lock.peer.interaction.invoke(request));
        lock.tell();
      },
      async close() {
        closing.abort();
        await started.then(
          (node) => node.close(),
          () => undefined,
        );
      },
    };
  };
}
