import { callService, Connection, getStates, type HaWebSocket } from 'home-assistant-js-websocket';
import { z } from 'zod';
import type { SettingsOf } from '../config';
import { entity, homeAssistantLocks } from './home-assistant-locks';
import type { Hub } from './hub';
import { JsonSocket } from './json-socket';

const registry = z.object({ entities: z.array(z.object({ ei: z.string(), di: z.string().optional() })) });
const refusal = z.object({ message: z.string() });

/** The library rejects with Home Assistant's own answer, or with a number. */
function rethrow(reason: unknown): never {
  throw new Error(refusal.safeParse(reason).data?.message ?? 'The connection to Home Assistant was lost');
}

/** Lock entities, through Home Assistant's WebSocket API. */
export function homeAssistantHub({ url, token }: SettingsOf<'home-assistant'>): Hub {
  const socketUrl = `${url.replace(/^http/, 'ws').replace(/\/+$/, '')}/api/websocket`;

  return (events) => {
    const locks = homeAssistantLocks(events);
    let connection: Connection | undefined;
    let signIn: (connection: Connection) => void;
    const signedIn = new Promise<Connection>((resolve) => (signIn = resolve));

    // The library's own sign-in needs a global WebSocket, which Node 20 lacks.
    const socket: JsonSocket = new JsonSocket(socketUrl, events, (message) => {
      if (connection) return;
      if (message.type === 'auth_required')
        socket.send(JSON.stringify({ type: 'auth', access_token: token }));
      if (message.type === 'auth_invalid') events.lost(new Error('Home Assistant refused the access token'));
      if (message.type !== 'auth_ok') return;
      const haSocket = Object.assign(socket, {
        haVersion: String(message.ha_version),
      }) as unknown as HaWebSocket;
      const opened = new Connection(haSocket, { setupRetry: 0, createSocket: async () => haSocket });
      // The bridge reconnects by itself, so that nothing is held back and sent later.
      socket.prependListener('close', () => opened.close());
      signIn((connection = opened));
    });

    async function load(hass: Connection): Promise<void> {
      await hass.subscribeEvents(locks.receive, 'state_changed');
      const listing = await hass.sendMessagePromise({ type: 'config/entity_registry/list_for_display' });
      const devices = registry
        .parse(listing)
        .entities.flatMap(({ ei, di }) => (di ? [[ei, di] as const] : []));
      locks.load(z.array(entity).parse(await getStates(hass)), new Map(devices));
    }

    return {
      ready: signedIn.then(load).catch(rethrow),
      ping: () => signedIn.then((hass) => hass.ping()).catch(rethrow),
      async send(id, action) {
        await callService(await signedIn, 'lock', action, undefined, { entity_id: id }).catch(rethrow);
        locks.retell(id);
      },
      close: async () => socket.terminate(),
    };
  };
}
