import { expect, type Page, test } from '@playwright/test';

import { press } from './support/app';

async function dragPiece(page: Page, piecePosition: string, slotPosition: string): Promise<void> {
  const slot = page.getByRole('button', { name: `Slot in ${slotPosition}` });
  const { x, y, width, height } = await slot.boundingBox();
  await page.getByRole('button', { name: `Piece from ${piecePosition}` }).hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/puzzle');
  await press(page, 'The porch', 'radio');
  await press(page, 'Start');
});

test('acceptance 9: a puzzle solved by dragging shows its caption and keeps the best time', async ({
  page,
}) => {
  for (let slot = 0; slot < 9; slot += 1) {
    const position = `row ${Math.floor(slot / 3) + 1}, column ${(slot % 3) + 1}`;
    await dragPiece(page, position, position);
    await expect(page.getByRole('group', { name: `Moves ${slot + 1}` })).toBeVisible();
  }
  await expect(page.getByText(/^A drawing of the gate and porch/)).toBeVisible();
  const bestTime = (await page.getByText(/^New best/).innerText()).replace('New best · ', '');

  await page.goto('/puzzle');
  await press(page, `3 × 3, Best ${bestTime}, 9 moves`, 'radio');
  await press(page, 'Start');

  await expect(page.getByRole('group', { name: `Best ${bestTime}` })).toBeVisible();
});

test('a piece dragged to another slot returns to the tray', async ({ page }) => {
  const piece = page.getByRole('button', { name: 'Piece from row 1, column 1' });
  const trayBox = await piece.boundingBox();

  await dragPiece(page, 'row 1, column 1', 'row 2, column 2');

  await expect(page.getByText('That piece belongs somewhere else.')).toBeVisible();
  await expect.poll(() => piece.boundingBox()).toEqual(trayBox);
});
