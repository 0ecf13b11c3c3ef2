import type { RadioService } from './radio';
import type { LockType } from './vocabulary';

export const LOCK_SERVICE: RadioService = {
  uuid: '7c1e0001-52b4-4f0d-9a63-d3e8a41b6c95',
  writeUuid: '7c1e0002-52b4-4f0d-9a63-d3e8a41b6c95',
  notifyUuid: '7c1e0003-52b4-4f0d-9a63-d3e8a41b6c95',
};

/** Hints for finding a lock. Anyone can forge them, so nothing is decided by them. */
export interface LockAdvertisement {
  hardwareId: string;
  type: LockType;
  claimed: boolean;
  /** A byte that changes whenever the lock has something new to report. */
  news: number;
}

const ACCESS = 1;
const CLAIMED = 2;

export function encodeLockName({ hardwareId, type, claimed, news }: LockAdvertisement): string {
  const flags = (type === 'access' ? ACCESS : 0) | (claimed ? CLAIMED : 0);
  return `SL-${hardwareId}-${flags}${news.toString(16).padStart(2, '0')}`;
}

export function parseLockName(name: string): LockAdvertisement | undefined {
  const [, hardwareId, flagsDigit, news] = /^SL-([0-9a-f]{20})-([0-9a-f])([0-9a-f]{2})$/.exec(name) ?? [];
  if (!hardwareId || !flagsDigit || !news) return undefined;
  const flags = parseInt(flagsDigit, 16);
  return {
    hardwareId,
    type: flags & ACCESS ? 'access' : 'bolt',
    claimed: (flags & CLAIMED) !== 0,
    news: parseInt(news, 16),
  };
}
