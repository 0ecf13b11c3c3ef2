import { SECOND_MS, type Clock } from '@smart-lock/protocol';
import { closeSync, openSync, readdirSync } from 'node:fs';
import { codeOf, loadLibc, type Libc } from '../libc';

const AF_BLUETOOTH = 31;
const SOCK_RAW = 3;
const BTPROTO_HCI = 1;
const HCIDEVDOWN = 0x400448ca;
const POWER_ON_LIMIT_MS = 20 * SECOND_MS;
const CHECK_MS = 5 * SECOND_MS;

const ADVICE: Record<string, string> = {
  EAFNOSUPPORT: 'This kernel has no Bluetooth.',
  ENODEV: 'There is no such adapter.',
  EPERM: 'It needs CAP_NET_ADMIN and CAP_NET_RAW.',
  EBUSY: 'Another program is using it.',
};

export interface AdapterOptions {
  /** The N of hciN. */
  device: number;
  clock: Clock;
  /** The adapter has gone, or could not change roles. */
  onFault(error: unknown): void;
}

/** What noble and bleno have in common. */
interface Stack {
  waitForPoweredOnAsync(timeoutMs: number): Promise<void>;
  stop(): void;
}

export interface HciOptions {
  hciDriver: 'native';
  deviceId: number;
  userChannel: true;
}

function socketsOf(libc: Libc, device: number): number[] {
  return readdirSync('/proc/self/fd')
    .map(Number)
    .filter((fd) => {
      const address = Buffer.alloc(8);
      try {
        libc.getsockname(fd, address, Buffer.from(Uint32Array.of(address.length).buffer));
      } catch {
        return false;
      }
      return address.readUInt16LE(0) === AF_BLUETOOTH && address.readUInt16LE(2) === device;
    });
}

/** The kernel lends an adapter out only while it is down. This also gives the reason that the libraries swallow. */
function takeDown(libc: Libc, device: number): void {
  const socket = libc.socket(AF_BLUETOOTH, SOCK_RAW, BTPROTO_HCI);
  try {
    libc.ioctl(socket, HCIDEVDOWN, device);
  } finally {
    closeSync(socket);
  }
}

/**
 * The libraries close their socket only when it is garbage-collected, and until then nothing else can have the
 * adapter. Replacing the descriptor frees it now, and leaves them something harmless to close.
 */
function giveBack(libc: Libc, device: number): void {
  const nothing = openSync('/dev/null', 'r+');
  for (const fd of socketsOf(libc, device)) libc.dup2(nothing, fd);
  closeSync(nothing);
}

/** Runs noble or bleno with sole use of an adapter (HCI's user channel), so that BlueZ cannot interfere. */
export async function holdController<Library extends Stack>(
  { device, clock, onFault }: AdapterOptions,
  create: (options: HciOptions) => Library,
): Promise<{ stack: Library; release(): void }> {
  const libc = await loadLibc();
  // bleno ignores its `userChannel` option, and reads this.
  process.env.HCI_CHANNEL_USER = '1';
  const stack = create({ hciDriver: 'native', deviceId: device, userChannel: true });
  try {
    takeDown(libc, device);
    const ours = process.listeners('SIGINT');
    const poweredOn = stack.waitForPoweredOnAsync(POWER_ON_LIMIT_MS);
    // Both libraries would end the process on Ctrl-C, before anything has been put away.
    for (const listener of process.listeners('SIGINT'))
      if (!ours.includes(listener)) process.off('SIGINT', listener);
    await poweredOn;
  } catch (error) {
    if (socketsOf(libc, device).length > 0) stack.stop();
    giveBack(libc, device);
    const code = codeOf(error);
    throw new Error(
      `Cannot use Bluetooth adapter hci${device} (${code}). ${ADVICE[code] ?? 'Is it blocked by rfkill?'}`,
    );
  }

  // Neither library notices an adapter being unplugged.
  const check = (): void => {
    if (socketsOf(libc, device).length > 0) cancelCheck = clock.after(CHECK_MS, check);
    else onFault(new Error(`Bluetooth adapter hci${device} has gone.`));
  };
  let cancelCheck = clock.after(CHECK_MS, check);

  return {
    stack,
    release() {
      cancelCheck();
      stack.stop();
      giveBack(libc, device);
    },
  };
}

/** The libraries write UUIDs without dashes. */
export const compact = (uuid: string): string => uuid.replaceAll('-', '');
