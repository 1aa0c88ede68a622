import { screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';

import { saveSettings } from '@/lib/settings/repository';
import { createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';

/** The scale on screen of Home's 14-point "Puzzle" label, after the system has applied its own. */
async function measureCombinedScale(fontScale, systemFontScale) {
  const window = { ...Dimensions.get('window'), fontScale: systemFontScale };
  Dimensions.set({ window, screen: window });
  const services = await createFakeServices();
  await saveSettings(services.database, { fontScale });
  await renderApp({ services });

  const { style, maxFontSizeMultiplier } = screen.getByText('Puzzle').props;
  return (
    (StyleSheet.flatten(style).fontSize / 14) * Math.min(systemFontScale, maxFontSizeMultiplier)
  );
}

test("multiplies the app's font scale by the system's", async () => {
  expect(await measureCombinedScale(1.2, 1.5)).toBeCloseTo(1.8);
});

test('caps the combined scale of interface text at 200%', async () => {
  expect(await measureCombinedScale(2, 3)).toBeCloseTo(2);
});
