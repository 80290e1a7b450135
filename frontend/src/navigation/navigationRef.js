import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import { isModuleRoute } from './menu';

export const navigationRef = createNavigationContainerRef();

/** Opens a stack screen or a module from anywhere, including a bottom sheet. */
export function openRoute(name, params) {
  if (isModuleRoute(name)) {
    navigationRef.navigate(
      'Main',
      { screen: 'Modules', params: { screen: name, params } },
      { pop: true },
    );
  } else {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
