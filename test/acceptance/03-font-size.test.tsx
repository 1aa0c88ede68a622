import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { buildArticle } from '@test/builders/article';
import { buildFeed } from '@test/builders/feed';
import { createFakeServices } from '@test/fakes/services';
import { advanceTime, press, renderApp } from '@test/renderApp';

async function openArticle() {
  const services = await createFakeServices({ feed: buildFeed({ articles: [buildArticle()] }) });
  return renderApp({ url: '/articles/history', services });
}

function getBodyFontSize() {
  return StyleSheet.flatten(screen.getByText('A second paragraph.').props.style).fontSize;
}

async function setFontPercentInSettings(percent) {
  act(() => router.push('/settings'));
  fireEvent(screen.getByLabelText('Text size'), 'slidingComplete', percent);
  await advanceTime();
  await press('Back');
}

test('acceptance 3: at 150% the body of an article is 1.5 times its default size', async () => {
  await openArticle();
  const defaultFontSize = getBodyFontSize();

  await setFontPercentInSettings(150);

  expect(getBodyFontSize()).toBe(defaultFontSize * 1.5);
});

test('acceptance 3: the font scale is kept after a restart', async () => {
  const services = await openArticle();
  const defaultFontSize = getBodyFontSize();
  await setFontPercentInSettings(150);

  screen.unmount();
  await renderApp({ url: '/articles/history', services });

  expect(getBodyFontSize()).toBe(defaultFontSize * 1.5);
});
