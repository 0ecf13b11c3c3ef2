import { type Cancel, encodeLockName, LOCK_SERVICE } from '@smart-lock/protocol';
import { Connection } from './connection';
import { CourierDesk, reportNumbers } from './courier-desk';
import { Lock } from './lock';
import { Memory } from './memory';
import type { Firmware, FirmwarePorts } from './ports';
import { Slots } from './slots';
import { stoppablePorts } from './stoppable-ports';

export { FACTORY_RESET_HOLD_MS } from './lock';

function goOnAir(lock: Lock): Cancel {
  const { ports, memory, hardwareId } = lock;
  const slots = new Slots(ports);
  const nextOrder = reportNumbers(memory.state.boots);
  const stopServing = ports.peripheral.serve(LOCK_SERVICE, (link) => {
    const connection = new Connection(link, lock, new CourierDesk(lock, nextOrder), () => slots.review());
    slots.connections.add(connection);
    slots.review();
    return {
      onPacket: (packet) => connection.receive(packet),
      onClose() {
        slots.connections.delete(connection);
        slots.review();
      },
    };
  });

  memory.onNews = () => {
    const { news } = memory.state;
    ports.peripheral.advertise(
      encodeLockName({ hardwareId, type: ports.type, claimed: lock.isClaimed, news }),
    );
    for (const connection of slots.connections) connection.tellNews();
  };
  memory.onNews();
  return () => {
    memory.onNews = () => undefined;
    stopServing();
  };
}

/** Powers the lock up. It rejects if storage is damaged, from a newer release, or cannot be written. */
export async function startFirmware(realPorts: FirmwarePorts): Promise<Firmware> {
  const { ports, stop } = stoppablePorts(realPorts);
  const memory = await Memory.load(ports);
  // The boot count orders reports, so it is durable before the first of them.
  await memory.record.save();

  const lock = new Lock(ports, memory);
  memory.time.now();
  lock.motor.noticePowerUp();
  const stopListening = ports.hardware.onInput((input) => lock.handle(input));
  const leaveAir = goOnAir(lock);
  lock.review();
  return {
    hardwareId: lock.hardwareId,
    get claimed() {
      return lock.isClaimed;
    },
    stop() {
      stop();
      stopListening();
      leaveAir();
    },
  };
}
