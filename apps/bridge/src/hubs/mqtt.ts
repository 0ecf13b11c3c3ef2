import mqtt from 'mqtt';
import type { MqttSettings } from '../config';
import type { Action, HubConnection, HubEvents } from './hub';

export interface Broker {
  subscribe(topics: string[]): Promise<unknown>;
  publish(topic: string, payload: string): Promise<unknown>;
}

/** One vendor's topics and payloads. */
export interface MqttDialect {
  topics: string[];
  receive(topic: string, payload: string, retained: boolean): void;
  send(id: string, action: Action): Promise<unknown>;
}

export function connectMqtt(
  { url, username, password, topic }: MqttSettings,
  events: HubEvents,
  createDialect: (broker: Broker) => MqttDialect,
): HubConnection {
  const client = mqtt.connect(url, { username, password, reconnectPeriod: 0, queueQoSZero: false });
  const broker: Broker = {
    subscribe: (topics) => client.subscribeAsync(topics),
    // A broker stores a retained or QoS 1 command for a lock that is away, and opens the door when it returns.
    publish: (to, payload) => client.publishAsync(to, payload, { qos: 0, retain: false }),
  };
  const dialect = createDialect(broker);
  client.on('message', (from, payload, { retain }) => dialect.receive(from, payload.toString(), retain));
  client.on('error', (error) => events.lost(error));
  client.on('close', () => events.lost(new Error('The broker closed the connection')));

  return {
    ready: new Promise((resolve) => client.once('connect', resolve)).then(async () => {
      await broker.subscribe(dialect.topics);
    }),
    // The client has no ping to await. A broker answers this even though nothing is subscribed.
    ping: () => client.unsubscribeAsync(`${topic}/smart-lock-ping`),
    async send(id, action) {
      await dialect.send(id, action);
    },
    async close() {
      client.end(true);
    },
  };
}
