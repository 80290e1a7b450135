import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to this phone. `language` is null until the user overrides the phone's. */
export const usePreferencesStore = create(
  persist(() => ({ language: null, colorScheme: 'system', activeEntityId: null }), {
    name: 'rappo.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setColorScheme(colorScheme) {
  usePreferencesStore.setState({ colorScheme });
}

export function setActiveEntity(entityId) {
  usePreferencesStore.setState({ activeEntityId: entityId });
}
