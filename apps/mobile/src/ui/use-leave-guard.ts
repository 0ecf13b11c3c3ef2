import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirm } from './confirm';
import { useHistoryGuard } from './use-history-guard';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: "What you entered here hasn't been saved.",
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });
}

/** Asks before the user goes back from unsaved changes. The app's own redirects, as on sign-out, pass. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  useHistoryGuard(hasUnsavedChanges, confirmDiscard);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (!isGoingBack) navigation.dispatch(action);
    else void confirmDiscard().then((agreed) => agreed && navigation.dispatch(action));
  });
}
