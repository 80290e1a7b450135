import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from './dates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current day, and re-renders the caller on the next one: modules stay mounted for days. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, getToday);
}
