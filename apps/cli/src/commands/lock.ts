import { runLock } from '@smart-lock/lock';
import type { Flags } from '../environment';
import { runDevice } from './device';

export function lock(flags: Flags): Promise<void> {
  return runDevice(flags, (options) => runLock({ ...options, config: flags.config }));
}
