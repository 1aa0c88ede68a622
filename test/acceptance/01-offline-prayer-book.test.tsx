import { screen } from 'expo-router/testing-library';

import { buildSection } from '@/lib/prayers/sections';
import { toPlainText } from '@/lib/prayers/segments';
import { createFakeServices } from '@test/fakes/services';
import { scrollToParagraph } from '@test/reader';
import { press, renderApp } from '@test/renderApp';

test('acceptance 1: a fresh install in airplane mode shows the whole morning prayers', async () => {
  const { paragraphs } = buildSection('morning', '2027-02-01');
  const services = await createFakeServices({ isOnline: false });
  await renderApp({ services, now: '2027-02-01T07:05:00' });

  await press('Prayers', 'tab');
  await press(/^Morning/);

  for (const [index, { id, text }] of paragraphs.entries()) {
    if (!screen.queryByTestId(`paragraph-${id}`)) await scrollToParagraph(index);
    expect(screen.getByTestId(`paragraph-${id}`)).toHaveTextContent(toPlainText(text), {
      exact: false,
    });
  }
  expect(screen.getByText(/venerable and God-bearing fathers/)).toBeOnTheScreen();
});
