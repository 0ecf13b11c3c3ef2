// What passes between the demo and the script that gives the app, in its frame, a virtual phone to run on.
import type { PhoneGesture, PhoneSettings } from './changes';
import type { RadioCalls, RadioEvents } from './remote-radio/messages';
import type { PhoneSurface } from './view';

/** Given before the app starts, since its first frame needs the time and its cache. */
export interface Boot {
  /** Names the data folder, so that a new house starts with new phones. */
  worldId: string;
  clockOffsetMs: number;
  phones: Record<string, PhoneSettings>;
}

export type Permissions = Partial<Pick<PhoneSettings, 'location' | 'notifications'>>;

export interface DemoEnd extends RadioCalls {
  show(surface: PhoneSurface): void;
  /** The app asked, and the virtual user agreed. */
  granted(permissions: Permissions): void;
}

export interface PhoneEnd extends RadioEvents {
  apply(settings: Partial<PhoneSettings>): void;
  catchUp(clockOffsetMs: number): Promise<void>;
  push(payload: unknown, text: { title: string; body: string }): Promise<void>;
  touch(gesture: PhoneGesture): Promise<void>;
}

export function pushTokenOf(phoneId: string): string {
  return `virtual-phone-${phoneId}`;
}
