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
  await scrollToParagraph(paragraphs.length - 1);

  const rows = screen.getAllByTestId(/^paragraph-/);
  expect(rows).toHaveLength(paragraphs.length);
  paragraphs.forEach(({ text }, index) => {
    expect(rows[index]).toHaveTextContent(toPlainText(text), { exact: false });
  });
});
