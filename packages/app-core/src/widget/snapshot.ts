export const WIDGET_SLOTS = 4;

/** All that a widget draws. It is readable outside the app, so it holds no key. */
export interface WidgetSnapshot {
  version: 1;
  /** What to show in place of the slots when there are none. */
  emptyText: string;
  slots: WidgetSlot[];
}

export interface WidgetSlot {
  lockId: string;
  name: string;
  state: 'locked' | 'unlocked' | 'jammed' | 'unknown';
  /** "Locked", or "Unlocking…" while a command runs. */
  stateText: string;
  /** When the state was reported, in milliseconds. The widget draws its age, which grows without the app. */
  stateAt: number | null;
  busy: boolean;
  /** Why the last tap failed. */
  problem: string | null;
  /** One button, or two when the state is unknown or jammed. */
  buttons: WidgetButton[];
  /** The app's path for a tap on the name. */
  path: string;
}

export interface WidgetButton {
  action: 'lock' | 'unlock';
  label: string;
  /** When set, the button opens the app at this path, to confirm there, in place of sending a `WidgetTap`. */
  opensPath: string | null;
}
