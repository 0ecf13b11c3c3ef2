import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** The router does not ask before the browser's back button leaves a screen, so this does, where a browser lets it. */
export function useHistoryGuard(active: boolean, mayLeave: () => Promise<boolean>): void {
  useFocusEffect(
    useCallback(() => {
      if (!active || !('navigation' in window)) return undefined;
      const stop = (): void => navigation.removeEventListener('navigate', ask);
      function ask(event: NavigateEvent): void {
        if (event.navigationType !== 'traverse' || !event.cancelable) return;
        event.preventDefault();
        const { key } = event.destination;
        void mayLeave().then((agreed) => {
          if (!agreed) return;
          stop();
          navigation.traverseTo(key);
        });
      }
      navigation.addEventListener('navigate', ask);
      return stop;
    }, [active, mayLeave]),
  );
}
