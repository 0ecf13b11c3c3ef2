import { requireNativeModule } from 'expo';

/** The app's own native module, in modules/phone-glue. */
interface PhoneGlue {
  startStayingAwake(limitSeconds: number): Promise<void>;
  stopStayingAwake(): Promise<void>;
  isScreenLocked(): Promise<boolean>;
  // The rest exist on iOS alone.
  wasBluetoothAsked(): Promise<boolean>;
  showWidget(json: string): Promise<void>;
  takeWidgetTaps(): Promise<string[]>;
  finishWidgetTap(id: string): Promise<void>;
  addListener(event: 'onWidgetTap', listener: () => void): { remove(): void };
}

export const glue: PhoneGlue = requireNativeModule<PhoneGlue>('PhoneGlue');
