import { ATT_HEADER_BYTES, RadioError, type Link, type LinkListener } from '@smart-lock/protocol';

/** What a platform does for one connection. */
export interface Connection {
  /** Connects and subscribes, and resolves to the MTU. It calls `check` between steps, which throws once ended. */
  open(events: LinkListener, check: () => void): Promise<number>;
  write(packet: Uint8Array): Promise<void>;
  /** Also cancels a connection that is still being made. Called once. */
  disconnect(): void;
}

/** Gives a platform's connection the promises of `Radio.connect`: it can be aborted, and it closes once. */
export function openLink(connection: Connection, listener: LinkListener, signal: AbortSignal): Promise<Link> {
  return new Promise((resolve, reject) => {
    let phase: 'opening' | 'open' | 'ended' = 'opening';

    function end(error: RadioError): void {
      if (phase === 'ended') return;
      const wasOpen = phase === 'open';
      phase = 'ended';
      signal.removeEventListener('abort', abort);
      connection.disconnect();
      if (wasOpen) listener.onClose();
      else reject(error);
    }
    const abort = (): void => end(new RadioError('aborted'));
    const close = (): void => end(new RadioError('unreachable'));

    function check(): void {
      if (phase === 'ended') throw new RadioError('closed');
    }

    async function send(packet: Uint8Array, mtu: number): Promise<void> {
      check();
      if (packet.length > mtu - ATT_HEADER_BYTES) throw new RadioError('too_long');
      try {
        await connection.write(packet);
      } catch (cause) {
        close();
        throw new RadioError('closed', { cause });
      }
    }

    function opened(mtu: number): void {
      if (phase === 'ended') return;
      phase = 'open';
      signal.removeEventListener('abort', abort);
      resolve({ mtu, send: (packet) => send(packet, mtu), close });
    }

    if (signal.aborted) return abort();
    signal.addEventListener('abort', abort);
    const onPacket = (packet: Uint8Array): void => {
      if (phase !== 'ended') listener.onPacket(packet);
    };
    connection
      .open({ onPacket, onClose: close }, check)
      .then(opened, (cause: unknown) => end(new RadioError('unreachable', { cause })));
  });
}
