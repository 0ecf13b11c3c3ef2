import type { OsEvents, WidgetPort, WidgetSnapshot } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import identifiers from '../../identifiers.json';
import { ignore } from '../platform/ignore';
import { AndroidWidget, OPERATE_CLICK } from './android-widget';

const shared = new SQLiteStorage('widget');
const CONTENT = 'widget.content';

function stored(): WidgetSnapshot {
  const json = shared.getItemSync(CONTENT);
  if (json) return JSON.parse(json) as WidgetSnapshot;
  return { version: 1, emptyText: 'Open Smart Lock to choose your locks.', slots: [] };
}

function draw(): WidgetRepresentation {
  const shown = { snapshot: stored(), now: Date.now() };
  return {
    light: <AndroidWidget {...shown} scheme="light" />,
    dark: <AndroidWidget {...shown} scheme="dark" />,
  };
}

export const widget: WidgetPort = {
  available: true,
  async publish(snapshot) {
    shared.setItemSync(CONTENT, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: identifiers.widgetName, renderWidget: draw });
  },
};

export function watchWidgetTaps(os: OsEvents): Cancel {
  registerWidgetTaskHandler(async ({ widgetInfo, clickAction, clickActionData: tap, renderWidget }) => {
    // The receiver in plugins/ adds `tappedAt`.
    if (clickAction === OPERATE_CLICK) {
      await os.widgetTapped({ ...tap, id: `${widgetInfo.widgetId}-${Number(tap?.tappedAt)}` });
    }
    renderWidget(draw());
  });
  return ignore;
}
