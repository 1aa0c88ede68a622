import { Appearance } from 'react-native';

import { createNativeAppearance } from './nativeAppearance';

test.each([
  ['light', 'light'],
  ['night', 'dark'],
  ['system', 'unspecified'],
])('maps the %s theme to the %s colour scheme', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeAppearance().setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
