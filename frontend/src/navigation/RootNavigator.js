import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useMembership } from '../api/memberships';
import { stackScreens } from '../features';
import { useSynchronization } from '../offline/useSynchronization';
import { linkScreens, signedOutScreens } from '../pages/auth';
import { noMembershipScreens } from '../pages/entities';
import { useLanguageSync } from '../pages/settings/hooks';
import { dismissDialog } from '../stores/feedbackStore';
import { setActiveEntity } from '../stores/preferencesStore';
import { useUser } from '../stores/sessionStore';
import { usePalette } from '../theme';
import { MainNavigator } from './MainNavigator';
import { navigationRef } from './navigationRef';
import { useLinkNavigation } from './useLinkNavigation';

const Stack = createNativeStackNavigator();

/** The first screen of each set is its initial route. */
function selectScreens(user, membership) {
  if (!user) return signedOutScreens;
  return membership ? { Main: MainNavigator, ...stackScreens } : noMembershipScreens;
}

export function RootNavigator() {
  const user = useUser();
  const membership = useMembership();
  const isRestoringCache = useIsRestoring();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const background = usePalette().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const entityId = membership?.entity_id;
  const stackKey = `${user?.id}:${entityId}`;

  // Remembers the entity that opened by default, so that a new membership does not replace it.
  useEffect(() => {
    if (entityId) setActiveEntity(entityId);
  }, [entityId]);
  // A dialog renders outside of the stack, and must not outlive the screen that opened it.
  useEffect(() => dismissDialog, [stackKey]);
  useSynchronization();
  useLanguageSync();
  useLinkNavigation(isNavigatorReady);

  if (isRestoringCache) return null;
  const screens = { ...selectScreens(user, membership), ...linkScreens };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsNavigatorReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A new key resets the stack, so that no screen outlives its user or entity. */}
        <Stack.Group navigationKey={stackKey}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
