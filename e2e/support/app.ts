import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Presses a control of the visible screen. Screens behind it stay in the DOM, hidden from roles. */
export async function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Starts the browser's clock at a local time, from which it keeps running. */
export async function setClock(page: Page, localTime: string): Promise<void> {
  await page.clock.setSystemTime(new Date(localTime));
}

/**
 * Turns airplane mode on or off. The preview's own origin stays reachable, because on a phone the
 * bundle, fonts and artwork are local files.
 */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  if (isOnline) {
    await page.unroute(`${API_URL}/**`);
  } else {
    await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  }
  const reportConnection = (value: boolean) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  };
  await page.addInitScript(reportConnection, isOnline);
  await page.evaluate(reportConnection, isOnline);
}

/** Answers `GET /feed` with the server's feed after `changeFeed` has been applied to it. */
export async function overrideFeed(page: Page, changeFeed: (feed) => object): Promise<void> {
  const feed = await (await page.request.get(`${API_URL}/feed`)).json();
  const body = JSON.stringify(changeFeed(feed));
  await page.route(`${API_URL}/feed`, (route) =>
    route.fulfill({
      body,
      contentType: 'application/json',
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
