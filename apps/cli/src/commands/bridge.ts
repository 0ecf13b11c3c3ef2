import { runBridge } from '@smart-lock/bridge';
import type { Flags } from '../environment';
import { runDevice } from './device';

export function bridge(flags: Flags): Promise<void> {
  const { pair, code, server, config } = flags;
  return runDevice(flags, (options) => runBridge({ ...options, pair, code, server, config }));
}
