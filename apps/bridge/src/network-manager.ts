import { execFile } from 'node:child_process';
import type { Log } from './log';
import type { Wifi } from './ports';

// Exit codes from nmcli's manual. A refused password shows as a failed activation.
const ACTIVATION_FAILED = 4;
const NO_SUCH_NETWORK = 10;
const JOIN_SECONDS = 30;

/** Joins through nmcli. The password goes in on standard input, where other users cannot read it. */
export function networkManager(log: Log): Wifi {
  return {
    join: ({ ssid, password }) =>
      new Promise((resolve) => {
        const args = ['--ask', '--wait', String(JOIN_SECONDS), 'device', 'wifi', 'connect', ssid];
        const child = execFile('nmcli', args, (error) => {
          if (!error) return resolve('joined');
          log.warn({ code: error.code }, 'NetworkManager could not join the network.');
          if (error.code === ACTIVATION_FAILED) return resolve('wrong-password');
          resolve(error.code === NO_SUCH_NETWORK ? 'not-found' : 'failed');
        });
        // The exit code tells of an nmcli that ended without reading.
        child.stdin?.on('error', () => undefined).end(`${password}\n`);
      }),
  };
}
