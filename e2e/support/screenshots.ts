import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { press, setClock } from './app';

const OUTPUT_DIRECTORY = '.output/screenshots';
const DEFAULT_NOW = '2027-04-07T07:05:00';
const SETTLE_DURATION_MS = 500;
const MIN_TARGET_SIZE = 48;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  (['light', 'night'] as const).flatMap((theme) =>
    [100, 200].map((fontPercent) => ({
      name: `${viewport.width}-${theme}-${fontPercent}`,
      viewport,
      theme,
      fontPercent,
    })),
  ),
);

/** Saves the page as `<name>.<variant>.png` and audits its accessibility. */
type Capture = (name: string) => Promise<void>;

async function setLargestFont(page: Page): Promise<void> {
  await page.goto('/settings');
  const button = page.getByRole('button', { name: 'Larger text' });
  while (await button.isEnabled()) {
    await press(page, 'Larger text');
  }
  await page.waitForTimeout(SETTLE_DURATION_MS);
  // Removes the feed that this visit cached, so that every variant starts as a fresh install.
  await page.evaluate(() => caches.delete('no-backup'));
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

function listSmallTargets(page: Page): Promise<string[]> {
  const selector = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider']
    .map((role) => `[role=${role}]`)
    .join();
  return page
    .locator(selector)
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetHeight > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            (element) =>
              `${element.ariaLabel ?? element.innerText}: ${element.offsetWidth}x${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Runs `walk` on a fresh install once for each size, theme and font scale. */
export function defineScreenshots(
  title: string,
  walk: (page: Page, capture: Capture) => Promise<void>,
): void {
  for (const { name: variantName, viewport, theme, fontPercent } of VARIANTS) {
    test(`${title} ${variantName}`, async ({ page }) => {
      test.slow();
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme: theme === 'night' ? 'dark' : 'light' });
      await setClock(page, DEFAULT_NOW);
      if (fontPercent === 200) {
        await setLargestFont(page);
      }

      await walk(page, async (name) => {
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
        if (viewport === VIEWPORTS[0] && fontPercent === 100) {
          expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
          expect.soft(await listSmallTargets(page), `small targets on ${name}`).toEqual([]);
        }
      });
    });
  }
}
