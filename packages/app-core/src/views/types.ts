import type { Lock } from '@smart-lock/api';
import type { LockAction, LockState, SenseEntry, SenseMode } from '../state';

export interface LockView {
  lock: Lock;
  /** The newer of the server's state and this phone's own reading. */
  state: LockState;
  stateAt: number | null;
  battery: { pct: number; at: number | null; low: boolean } | null;
  path: 'bluetooth' | 'bridge' | 'searching' | 'none';
  /** What the control offers: one action, or both when the state is unknown or jammed. */
  actions: LockAction[];
  pending: LockAction | null;
  /** Why the control is disabled, to show beside a retry. */
  disabledReason: string | null;
  /** Why the last command failed. */
  problem: string | null;
  /** Whether an unlock through the bridge asks first. */
  confirmRemote: boolean;
}

export interface SenseView {
  /** Off whenever something that Sense needs is missing. */
  mode: SenseMode;
  /** The modes that can be picked. */
  modes: SenseMode[];
  radiusM: number;
  calibrated: boolean;
  canCalibrate: boolean;
  /** The user has been away for five minutes, so coming home will count. */
  armed: boolean;
  /** What is missing. `remedy` names the button that goes with it. */
  banner: { text: string; remedy: 'location' | 'notifications' | 'settings' | 'calibrate' | null } | null;
  history: SenseEntry[];
}

export interface EventWording {
  /** Such as "Unlocked by Ada" or "Locked automatically". */
  title: string;
  /** Such as "App", "Key" or "Auto-unlock". */
  method: string;
  tone: 'locked' | 'unlocked' | 'warning' | 'neutral';
}
