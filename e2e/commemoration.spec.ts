import { expect, type Page, test } from '@playwright/test';

import { press } from './support/app';

const MAX_MOUNTED_ROW_COUNT = 150;

function getHandles(page: Page) {
  return page.getByRole('button', { name: /^Reorder / });
}

function listMountedNames(page: Page): Promise<string[]> {
  return getHandles(page).evaluateAll((handles) =>
    handles.map((handle) => handle.ariaLabel!.replace('Reorder ', '')),
  );
}

async function importNames(page: Page, names: string[]): Promise<void> {
  await page.goto('/commemoration');
  await press(page, 'Import names');
  await page.getByRole('textbox', { name: 'Names' }).fill(names.join(', '));
  await press(page, `Add ${names.length} names`);
  await press(page, 'Dismiss');
}

async function dragName(page: Page, name: string, targetName: string): Promise<void> {
  const handle = page.getByRole('button', { name: `Reorder ${name}`, exact: true });
  const target = page.getByRole('button', { name: `Reorder ${targetName}`, exact: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  await handle.hover();
  await page.mouse.down();
  // The list raises the row once the drag has started.
  await expect(page.locator('[style*="z-index: 999;"]')).toHaveCount(1);
  await page.mouse.move(x + width / 2, y + height * 0.75, { steps: 15 });
  await page.mouse.up();
}

test('acceptance 2: deleting the only name shows the empty state again', async ({ page }) => {
  await page.goto('/');
  await press(page, 'My commemoration list');
  await press(page, 'Add a name');
  await page.getByRole('textbox', { name: 'Baptismal name' }).fill('Anna');
  await press(page, 'Save');

  await press(page, 'Edit Anna');
  await press(page, 'Delete');

  await expect(page.getByText('Add the first name')).toBeVisible();
  await expect(getHandles(page)).toHaveCount(0);
});

test('a dragged name keeps its new position after a restart', async ({ page }) => {
  await importNames(page, ['Anna', 'Basil', 'Cyril']);

  await dragName(page, 'Anna', 'Cyril');

  await expect.poll(() => listMountedNames(page)).toEqual(['Basil', 'Cyril', 'Anna']);
  // The row moves before the write ends; a later write that has ended proves that it did.
  await press(page, 'Edit Anna');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect.poll(() => listMountedNames(page)).toEqual(['Basil', 'Cyril', 'Anna']);
});

test('2,000 names reorder and scroll without mounting every row', async ({ page }) => {
  await importNames(
    page,
    Array.from({ length: 2000 }, (_, index) => `Name ${index + 1}`),
  );

  await dragName(page, 'Name 1', 'Name 2');
  await expect.poll(async () => (await listMountedNames(page))[0]).toBe('Name 2');
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(Number((await listMountedNames(page)).at(-1)?.slice('Name '.length))).toBeGreaterThan(
      200,
    );
  }).toPass({ intervals: [100] });

  expect(await getHandles(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
