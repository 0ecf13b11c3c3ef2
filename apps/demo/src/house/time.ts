import { useSyncExternalStore } from 'react';
import { useHouse, worldNow } from './store';

function onTick(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  const unsubscribe = useHouse.subscribe(tick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The world's time, to the second. */
export function useNow(): number {
  return useSyncExternalStore(onTick, () => Math.floor(worldNow() / 1000) * 1000);
}

export const timeOfDay = new Intl.DateTimeFormat(undefined, { hour: '2-digit', minute: '2-digit' });
export const dayAndMonth = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
