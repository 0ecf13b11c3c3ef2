import type { Cancel } from '@smart-lock/protocol';
import { HttpError, type PushMessage } from '@smart-lock/server';
import type { VirtualRadio } from '@smart-lock/simulator';
import type { BirpcReturn } from 'birpc';
import type { PhoneChange, PhoneGesture, PhoneSettings } from '../changes';
import { PLACES, signalAt } from '../geography';
import type { DemoEnd, PhoneEnd } from '../phone-line';
import type { PhoneSurface, PhoneView } from '../view';
import type { Surroundings } from './surroundings';

export type PhoneLine = BirpcReturn<PhoneEnd, DemoEnd>;

export const NEW_PHONE: PhoneSettings = {
  internet: true,
  bluetooth: 'on',
  spot: PLACES.door,
  gps: 'good',
  location: 'undetermined',
  notifications: 'undetermined',
};

const WAITING_PUSHES_KEPT = 20;

/** A phone's switches and radio. Its app runs in a page, at the other end of a line. */
export class Phone {
  readonly radio: VirtualRadio;
  private surface: PhoneSurface = { signedIn: false, tray: [], widget: null, geofences: [] };
  private readonly lines = new Set<PhoneLine>();
  private waitingPushes: PushMessage[] = [];

  constructor(
    readonly id: string,
    public settings: PhoneSettings,
    private readonly around: Surroundings,
  ) {
    this.radio = around.air.radio();
    this.tuneRadio();
  }

  attach(line: PhoneLine): Cancel {
    this.lines.add(line);
    void this.catchUp();
    void this.change(this.settings);
    return () => void this.lines.delete(line);
  }

  /** Takes note of what the app's end has done already. */
  note({ surface, settings }: { surface?: PhoneSurface; settings?: Partial<PhoneSettings> }): void {
    this.surface = surface ?? this.surface;
    this.settings = { ...this.settings, ...settings };
    this.around.changed();
  }

  async change({ place, ...rest }: PhoneChange): Promise<void> {
    const settings = place ? { ...rest, spot: PLACES[place] } : rest;
    this.note({ settings });
    this.tuneRadio();
    await this.tell((line) => line.apply(settings));
    await this.deliverPushes();
  }

  catchUp(): Promise<void> {
    return this.tell((line) => line.catchUp(this.around.time.physical.offsetMs));
  }

  push(message: PushMessage): void {
    this.waitingPushes = [...this.waitingPushes, message].slice(-WAITING_PUSHES_KEPT);
    void this.deliverPushes();
  }

  async touch(gesture: PhoneGesture): Promise<void> {
    const line = [...this.lines].at(-1);
    if (!line) throw new HttpError(409, 'app_closed', `Phone ${this.id} is not open in any page.`);
    await line.touch(gesture).catch(() => {
      throw new HttpError(409, 'not_shown', `Phone ${this.id} does not show that.`);
    });
  }

  view(): PhoneView {
    return { id: this.id, name: `Phone ${this.id}`, ...this.settings, ...this.surface };
  }

  private tuneRadio(): void {
    const { bluetooth, spot } = this.settings;
    this.radio.setStatus(bluetooth === 'on' ? 'ready' : bluetooth);
    this.radio.setDefaultRssi(signalAt(spot));
  }

  /** Like a push service, it holds messages until the phone can be reached. */
  private async deliverPushes(): Promise<void> {
    if (!this.settings.internet || this.lines.size === 0) return;
    const pushes = this.waitingPushes.splice(0);
    await Promise.all(
      pushes.map(({ payload, title, body }) => this.tell((line) => line.push(payload, { title, body }))),
    );
  }

  /** A page that is closing, or that the browser has frozen, holds nothing up for long. It catches up on return. */
  private async tell(say: (line: PhoneLine) => Promise<void>): Promise<void> {
    let heard = false;
    void Promise.allSettled([...this.lines].map(say)).then(() => (heard = true));
    await this.around.time.until(() => heard, 3000);
  }
}
