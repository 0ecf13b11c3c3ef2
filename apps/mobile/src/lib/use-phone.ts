import type { PhoneState } from '@smart-lock/app-core';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { phone } from '../platform/phone';

/** A part of the phone's state. The selector must return something that the state holds, not a new object. */
export function usePhone<Part>(select: (state: PhoneState) => Part): Part {
  return useStore(phone.store, select);
}

/** The whole state, for app-core's views, which build a new object on each call. */
export function usePhoneState(): PhoneState {
  return useStore(phone.store);
}

const AGE_TICK_MS = 5000;

/** The time by the phone's clock. The caller renders again often enough to keep an age true. */
export function useNow(): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, AGE_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return phone.clock.now();
}
