import { getSystemErrorName } from 'node:util';

/** The system calls that Node lacks. Each throws an error with the `code` of its errno. */
export interface Libc {
  ioctl(fd: number, request: number, argument: Buffer | number): void;
  socket(domain: number, type: number, protocol: number): number;
  getsockname(fd: number, address: Buffer, length: Buffer): void;
  dup2(from: number, to: number): void;
}

export const IOCTL_PROTOTYPE = 'int ioctl(int fd, unsigned long request, ...)';

async function bind(): Promise<Libc> {
  const { default: koffi } = await import('koffi');
  const process = koffi.load(null);

  function declare(prototype: string): (...args: unknown[]) => number {
    const call = process.func(prototype);
    return (...args) => {
      const result = call(...args) as number;
      if (result >= 0) return result;
      const code = getSystemErrorName(-koffi.errno());
      throw Object.assign(new Error(code), { code });
    };
  }

  const ioctl = declare(IOCTL_PROTOTYPE);
  return {
    ioctl: (fd, request, argument) =>
      ioctl(fd, request, typeof argument === 'number' ? 'long' : 'void *', argument),
    socket: declare('int socket(int domain, int type, int protocol)'),
    getsockname: declare('int getsockname(int fd, void *address, void *length)'),
    dup2: declare('int dup2(int from, int to)'),
  };
}

let libc: Promise<Libc> | undefined;

export function loadLibc(): Promise<Libc> {
  return (libc ??= bind());
}

export function codeOf(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? String(error);
}
