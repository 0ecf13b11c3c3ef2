import type { WebSocket } from '@fastify/websocket';
import { createBirpc } from 'birpc';
import type { DemoEnd, PhoneEnd } from '../phone-line';
import type { RadioEvents } from '../remote-radio/messages';
import { shareRadio } from '../remote-radio/share';
import type { Phone, PhoneLine } from '../world/phone';
import type { World } from '../world/world';

export function showWorld(socket: WebSocket, world: World): void {
  let shown = '';

  function show(): void {
    const view = JSON.stringify(world.view());
    if (view !== shown) socket.send(view);
    shown = view;
  }

  const unwatch = world.watch(show);
  // A bridge's status changes with no event.
  const glance = setInterval(show, 500);
  socket.on('close', () => {
    unwatch();
    clearInterval(glance);
  });
  show();
}

export function connectPhone(socket: WebSocket, phone: Phone): void {
  const events: RadioEvents = {
    statusChanged: (...args) => void line.statusChanged(...args),
    sighted: (...args) => void line.sighted(...args),
    received: (...args) => void line.received(...args),
    linkEnded: (...args) => void line.linkEnded(...args),
  };
  const radio = shareRadio(phone.radio, events);
  const demo: DemoEnd = {
    ...radio.calls,
    show: (surface) => phone.note({ surface }),
    granted: (settings) => phone.note({ settings }),
  };
  const line: PhoneLine = createBirpc<PhoneEnd, DemoEnd>(demo, {
    post: (text: string) => socket.send(text),
    on: (receive: (text: string) => Promise<void> | void) =>
      socket.on(
        'message',
        (data: Buffer) => void Promise.resolve(receive(data.toString())).catch(() => socket.close()),
      ),
    serialize: JSON.stringify,
    deserialize: JSON.parse,
    eventNames: Object.keys(events) as (keyof RadioEvents)[],
    timeout: -1,
  });
  const detach = phone.attach(line);
  socket.on('close', () => {
    detach();
    radio.close();
    void line.$rejectPendingCalls();
  });
}
