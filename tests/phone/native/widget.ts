import type { WidgetSnapshot } from '@smart-lock/app-core';
import type { Handset } from '../handset';

interface Tree {
  props: { text?: string; accessibilityLabel?: string; clickAction?: string; clickActionData?: object };
  children?: Tree[];
}

const INFO = { widgetName: 'LocksWidget', widgetId: 7, width: 320, height: 160 };
const TAP_MS = 30_000;

const flatten = (tree: Tree): Tree[] => [tree, ...(tree.children ?? []).flatMap(flatten)];

/** The widget on the home screen: iOS's extension with its shared store, or Android's drawn views. */
export class HomeScreenWidget {
  readonly waitingTaps: string[] = [];
  private snapshot: WidgetSnapshot | undefined;
  private drawn: Tree[] = [];
  private readonly unfinished = new Map<string, () => void>();

  constructor(private readonly handset: Handset) {}

  /** Its words, in reading order. */
  get text(): string {
    const words = this.snapshot
      ? this.snapshot.slots.flatMap(({ name, stateText, problem }) => [name, stateText, problem ?? []].flat())
      : this.drawn.flatMap(({ props }) => props.text ?? []);
    return words.join(' | ');
  }

  store(json: string): void {
    this.snapshot = JSON.parse(json);
  }

  finish(id: string): void {
    this.unfinished.get(id)?.();
  }

  /** `lateMs` is how long the OS takes to hand the tap to the app. */
  async tap(label: string, lateMs = 0): Promise<void> {
    const { handset } = this;
    const tappedAt = handset.world.clock.now();
    await handset.pass(lateMs);
    if (handset.platform === 'ios') this.tapOnIos(label, tappedAt);
    else this.tapOnAndroid(label, tappedAt);
  }

  androidModule() {
    return {
      getWidgetInfo: async () => [INFO],
      drawWidgetById: ({ light }: { light: Tree }) => void (this.drawn = flatten(light)),
    };
  }

  private tapOnIos(label: string, tappedAt: number): void {
    const buttons = this.snapshot!.slots.flatMap(({ lockId, name, buttons: own }) =>
      own.map(({ action, label: word }) => ({ lockId, action, label: `${word} ${name}` })),
    );
    const { lockId, action } = buttons.find((button) => button.label === label)!;
    const id = `tap-${tappedAt}`;
    // The intent stores the tap first: on a cold start nothing is listening yet.
    this.waitingTaps.push(JSON.stringify({ id, lockId, action, tappedAt }));
    this.handset.modules?.PhoneGlue.emit('onWidgetTap');
    this.unfinished.set(id, this.handset.launch().keepAwake(TAP_MS));
  }

  private tapOnAndroid(label: string, tappedAt: number): void {
    const { clickAction, clickActionData } = this.drawn.find(
      ({ props }) => props.accessibilityLabel === label,
    )!.props;
    this.handset.launch().keepAwake(TAP_MS);
    const click = {
      widgetAction: 'WIDGET_CLICK',
      clickAction,
      clickActionData: JSON.stringify({ ...clickActionData, tappedAt }),
    };
    const { AppRegistry } = require('react-native');
    AppRegistry.startHeadlessTask(1, 'RNWidgetBackgroundTask', { ...INFO, ...click });
  }
}
