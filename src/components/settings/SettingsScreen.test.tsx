import { fireEvent, screen } from 'expo-router/testing-library';

import { saveSettings } from '@/lib/settings/repository';
import { createFakeServices } from '@test/fakes/services';
import { advanceTime, press, renderApp } from '@test/renderApp';

test.each([
  { actionName: 'increment', fontScale: 1, expectedText: '110%' },
  { actionName: 'decrement', fontScale: 1, expectedText: '90%' },
  { actionName: 'increment', fontScale: 2, expectedText: '200%' },
])(
  "a screen reader's $actionName from scale $fontScale sets $expectedText",
  async ({ actionName, fontScale, expectedText }) => {
    const services = await createFakeServices();
    await saveSettings(services.database, { fontScale });
    await renderApp({ url: '/settings', services });
    const slider = screen.getByRole('adjustable', { name: 'Text size' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();

    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  },
);

test('applies the chosen theme to native views', async () => {
  const { nativeAppearance } = await renderApp({ url: '/settings' });

  await press('Night', 'radio');

  expect(nativeAppearance.setTheme).toHaveBeenLastCalledWith('night');
});
