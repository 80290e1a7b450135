import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { adapters } from '../adapters/registry';

/** Choices that belong to this phone. `language` is null until the user overrides the phone's. */
export const usePreferencesStore = create(
  persist(() => ({ language: null, colorScheme: 'system', activeEntityId: null }), {
    name: 'rappo.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restorePreferences() {
  await usePreferencesStore.persist.rehydrate();
  adapters.appearance.setColorScheme(usePreferencesStore.getState().colorScheme);
}

export function setColorScheme(colorScheme) {
  adapters.appearance.setColorScheme(colorScheme);
  usePreferencesStore.setState({ colorScheme });
}

export function setActiveEntity(entityId) {
  usePreferencesStore.setState({ activeEntityId: entityId });
}
