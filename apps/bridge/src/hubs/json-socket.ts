import { WebSocket } from 'ws';
import { z } from 'zod';
import { parseJson } from '../json';
import type { HubEvents } from './hub';

const typedMessage = z.looseObject({ type: z.string() });
export type TypedMessage = z.infer<typeof typedMessage>;

/** A WebSocket whose listeners, a library's among them, see only JSON objects that have a `type`. */
export class JsonSocket extends WebSocket {
  readonly #events: HubEvents;
  readonly #receive: (message: TypedMessage) => void;

  constructor(url: string, events: HubEvents, receive: (message: TypedMessage) => void) {
    super(url);
    this.#events = events;
    this.#receive = receive;
    this.on('error', (error) => events.lost(error));
    this.on('close', () => events.lost(new Error('The hub closed the connection')));
  }

  override emit(event: string | symbol, ...args: unknown[]): boolean {
    if (event !== 'message') return super.emit(event, ...args);
    const message = parseJson(typedMessage, String(args[0]));
    if (!message) {
      this.#events.malformed('WebSocket');
      return false;
    }
    const heard = super.emit(event, ...args);
    this.#receive(message);
    return heard;
  }
}
