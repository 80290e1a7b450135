import { create } from 'zustand';

/** `isOnline` comes from the operating system, `isServerReachable` from the latest request. */
export const useConnectionStore = create(() => ({ isOnline: true, isServerReachable: true }));

export function useIsOnline() {
  return useConnectionStore((state) => state.isOnline);
}
