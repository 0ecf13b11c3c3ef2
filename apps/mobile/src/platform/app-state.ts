import type { OsEvents } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';
import { AppState, type AppStateStatus } from 'react-native';

/** A launch for a geofence or a widget starts in the background, and reports nothing. */
export function watchAppState(os: OsEvents): Cancel {
  let shown = false;
  const changed = (status: AppStateStatus): void => {
    // iOS is `inactive` behind a permission prompt or the control centre, which must not drop the link.
    if (status === 'inactive' || shown === (status === 'active')) return;
    shown = status === 'active';
    void (shown ? os.foreground() : os.background());
  };
  const subscription = AppState.addEventListener('change', changed);
  changed(AppState.currentState);
  return () => subscription.remove();
}
