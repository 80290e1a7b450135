import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like React Navigation's `useIsFocused`, which throws inside a bottom sheet. True there. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromBlur = navigation?.addListener('blur', onChange);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
