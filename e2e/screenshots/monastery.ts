import { overrideFeed, press, setOnline } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('monastery and article', async (page, capture) => {
  await page.goto('/monastery');
  await page.getByText('Destroyed church').waitFor();
  await capture('monastery');

  await press(page, /^Destroyed church/);
  await page.getByText('Saved for offline').waitFor();
  await capture('article');

  await page.getByRole('img').last().scrollIntoViewIfNeeded();
  await capture('article-image');

  await press(page, 'Text size and theme');
  await capture('article-text-sheet');
});

defineScreenshots('monastery without a feed', async (page, capture) => {
  await setOnline(page, false);
  await page.goto('/monastery');
  await page.getByText('The articles did not load').waitFor();
  await capture('monastery-feed-failure');

  await setOnline(page, true);
  await overrideFeed(page, (feed) => ({
    ...feed,
    monastery: { name: '', imageUrl: null },
    articles: [],
  }));
  await page.reload();
  await page.getByText('No articles yet').waitFor();
  await capture('monastery-empty');
});
