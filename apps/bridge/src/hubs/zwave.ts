import type { Clock } from '@smart-lock/protocol';
import { z } from 'zod';
import type { SettingsOf } from '../config';
import type { Hub } from './hub';
import { JsonSocket, type TypedMessage } from './json-socket';
import { zwaveLocks, zwaveNode, type ZwaveLocks, type ZwaveRequest } from './zwave-locks';

/** The oldest schema of zwave-js-server with the notifications and error messages read here. */
const SCHEMA_VERSION = 32;

const serverMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('version'), homeId: z.number() }),
  z.object({ type: z.literal('event'), event: z.unknown() }),
  z.object({
    type: z.literal('result'),
    messageId: z.string(),
    success: z.boolean(),
    result: z.unknown().optional(),
    errorCode: z.string().optional(),
    zwaveErrorMessage: z.string().optional(),
  }),
]);
const networkState = z.object({ state: z.object({ nodes: z.array(zwaveNode) }) });

/** Z-Wave locks, through the WebSocket of zwave-js-server. */
export function zwaveHub({ url }: SettingsOf<'zwave'>, clock: Clock): Hub {
  return (events) => {
    const waiting = new Map<string, { resolve(result: unknown): void; reject(error: Error): void }>();
    let lastId = 0;
    let locks: ZwaveLocks | undefined;
    let greet: (homeId: number) => void;
    const greeting = new Promise<number>((resolve) => (greet = resolve));

    function receive(anyMessage: TypedMessage): void {
      const { data: message } = serverMessage.safeParse(anyMessage);
      if (!message) return events.malformed('zwave-js-server');
      if (message.type === 'version') return greet(message.homeId);
      if (message.type === 'event') return locks?.receive(message.event);
      const request = waiting.get(message.messageId);
      waiting.delete(message.messageId);
      if (message.success) request?.resolve(message.result);
      else request?.reject(new Error(message.zwaveErrorMessage ?? message.errorCode));
    }

    const socket = new JsonSocket(url, events, receive);
    const request: ZwaveRequest = (command, fields) =>
      new Promise((resolve, reject) => {
        const messageId = String(++lastId);
        waiting.set(messageId, { resolve, reject });
        socket.send(JSON.stringify({ messageId, command, ...fields }), (error) => error && reject(error));
      });
    const initialize = (): Promise<unknown> => request('initialize', { schemaVersion: SCHEMA_VERSION });

    return {
      ready: greeting.then(async (homeId) => {
        await initialize();
        locks = zwaveLocks(homeId, request, events, clock);
        locks.add(networkState.parse(await request('start_listening')).state.nodes);
      }),
      ping: () => initialize().then(() => locks?.recheck()),
      send: async (id, action, signal) => locks?.send(id, action, signal),
      close: async () => socket.terminate(),
    };
  };
}
