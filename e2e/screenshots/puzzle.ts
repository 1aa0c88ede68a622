import type { Page } from '@playwright/test';

import { press } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

async function placePieces(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    const piece = page.getByRole('button', { name: /^Piece from/ }).first();
    const label = await piece.getAttribute('aria-label');
    await piece.click();
    await press(page, label.replace('Piece from', 'Slot in').replace(', selected', ''));
  }
}

defineScreenshots('puzzle', async (page, capture) => {
  await page.goto('/puzzle');
  await page.getByRole('radio', { name: 'The cathedral' }).waitFor();
  await capture('puzzle-picker');

  await press(page, 'Start');
  await capture('puzzle-board');

  await placePieces(page, 9);
  await page.getByText(/^New best/).waitFor();
  await capture('puzzle-result');

  await page.getByRole('button', { name: 'Next picture' }).scrollIntoViewIfNeeded();
  await capture('puzzle-result-end');

  await press(page, 'Back');
  await press(page, /^4 × 4/, 'radio');
  await capture('puzzle-picker-record');

  await press(page, 'Whole view', 'radio');
  await press(page, 'Start');
  await placePieces(page, 7);
  await page
    .getByRole('button', { name: /^Piece from/ })
    .nth(2)
    .hover();
  await page.mouse.down();
  const slot = await page
    .getByRole('button', { name: /^Slot in/ })
    .nth(4)
    .boundingBox();
  await page.mouse.move(slot.x + slot.width * 0.8, slot.y + slot.height * 0.9, { steps: 8 });
  await capture('puzzle-dragging');
  await page.mouse.up();

  await press(page, 'Pause');
  await capture('puzzle-paused');

  await press(page, 'Back');
  await capture('puzzle-leave');

  await press(page, 'Leave');
  await press(page, /^5 × 5/, 'radio');
  await press(page, 'Start');
  await placePieces(page, 4);
  await press(page, 'Show picture');
  await capture('puzzle-guide');
});
