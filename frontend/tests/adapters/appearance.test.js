import { Appearance } from 'react-native';

import { appearance } from '../../src/adapters/appearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes %s to the operating system as %s', (colorScheme, expectedScheme) => {
  const setNativeScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(colorScheme);

  expect(setNativeScheme).toHaveBeenLastCalledWith(expectedScheme);
});
