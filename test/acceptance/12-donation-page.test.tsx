import { buildFeed } from '@test/builders/feed';
import { press, renderApp } from '@test/renderApp';

test('acceptance 12: Give online opens the payUrl of the feed in the external browser', async () => {
  const { linkOpener } = await renderApp();
  await press('Donate');

  await press('Give online');

  expect(linkOpener.openExternally.mock.calls).toEqual([[buildFeed().donate.payUrl]]);
  expect(linkOpener.openInApp).not.toHaveBeenCalled();
});
