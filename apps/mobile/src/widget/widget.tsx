import type { OsEvents, WidgetPort } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';
import { z } from 'zod';
import { glue } from '../platform/glue';
import { ignore } from '../platform/ignore';

/** The iOS side of targets/widget. Metro prefers the Android twin only when both have the same extension. */
export const widget: WidgetPort = {
  available: true,
  publish: (snapshot) => glue.showWidget(JSON.stringify(snapshot)),
};

const storedTap = z.looseObject({ id: z.string() });

export function watchWidgetTaps(os: OsEvents): Cancel {
  const run = async (json: string): Promise<void> => {
    const tap = storedTap.parse(JSON.parse(json));
    await os.widgetTapped(tap);
    await glue.finishWidgetTap(tap.id);
  };
  const runWaiting = (): void => {
    glue.takeWidgetTaps().then((taps) => Promise.allSettled(taps.map(run)), ignore);
  };
  const subscription = glue.addListener('onWidgetTap', runWaiting);
  runWaiting();
  return () => subscription.remove();
}
