import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { press } from './support/app';
import { API_URL, SERVER_ENVIRONMENT } from './support/environment';

// These tests change the feed, so they run on a server and an empty database of their own.
const SERVER_URL = 'http://127.0.0.1:8190';
const EMPTY_SERVER_ENVIRONMENT = {
  ...SERVER_ENVIRONMENT,
  DEV_API_PORT: new URL(SERVER_URL).port,
  DEV_SMTP_PORT: '8191',
  DEV_DATABASE_NAME: 'lampada_e2e_admin',
  DEV_OUTPUT_DIRECTORY: '.output/e2e-admin',
  DEV_SEED: 'false',
};

let server: ChildProcess;

function readSampleFile(sampleName: string, name: string) {
  const buffer = readFileSync(`dev/sample/media/${sampleName}`);
  return { name, buffer, mimeType: 'application/octet-stream' };
}

async function fetchFeed() {
  return (await fetch(`${SERVER_URL}/feed`)).json();
}

/** Follows a link and waits for the next page's scripts. */
async function followLink(page: Page, name: string | RegExp): Promise<void> {
  await press(page, name, 'link');
  await page.waitForLoadState();
}

async function logIn(page: Page): Promise<void> {
  await page.getByLabel('User name').fill('editor');
  await page.getByLabel('Password').fill('lampada-dev-password');
  await press(page, 'Log in');
  await expect(page.getByRole('heading', { name: 'Still to fill in' })).toBeVisible();
}

async function saveForm(page: Page): Promise<void> {
  await press(page, 'Save');
  await expect(page.getByText('successfully')).toBeVisible();
}

/** Opens the app's preview in a page whose API calls go to this file's server. */
async function openApp(editorPage: Page): Promise<Page> {
  const app = await editorPage.context().newPage();
  await app.setViewportSize({ width: 390, height: 844 });
  await app.route(`${API_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(API_URL, SERVER_URL) }),
  );
  await app.goto('/');
  return app;
}

test.describe.configure({ mode: 'default' });
test.use({ viewport: { width: 1280, height: 860 } });

test.beforeAll(async () => {
  server = spawn('poetry', ['-C', 'server', 'run', 'python', '../dev/server/main.py'], {
    env: { ...process.env, ...EMPTY_SERVER_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await expect(fetchFeed).toPass({ intervals: [500], timeout: 90_000 });
});

test.afterAll(async () => {
  if (server.kill()) await once(server, 'exit');
});

test.beforeEach(async ({ page }) => {
  await page.goto(`${SERVER_URL}/admin`);
  await logIn(page);
});

test('an editor fills in an empty installation and prints a request sent from the app', async ({
  page,
}) => {
  await test.step('name the monastery and add a request type', async () => {
    await followLink(page, 'Name the monastery and choose its calendar');
    await page.getByLabel('Name of the monastery').fill('Holy Trinity Skete');
    await saveForm(page);
    await followLink(page, 'Request types');
    await followLink(page, 'Add a request type');
    await page.getByLabel('Name', { exact: true }).fill('Forty days');
    await page.getByLabel('For how many days').fill('40');
    await saveForm(page);
  });

  await test.step('upload an album', async () => {
    await followLink(page, 'Photo albums');
    await followLink(page, 'Add an album');
    await page.getByLabel('Title').fill('Bright Week');
    await page
      .getByLabel('Add photos')
      .setInputFiles([
        readSampleFile('kulich.jpg', 'Пасха 1.JPG'),
        readSampleFile('apples.jpg', 'Пасха 2.JPG'),
      ]);
    await page.getByLabel('Caption').first().fill('Blessing the baskets');
    await saveForm(page);
  });

  await test.step('upload a recording', async () => {
    await followLink(page, 'Recordings');
    await followLink(page, 'Add a recording');
    await page
      .getByLabel('Choose a file')
      .setInputFiles(readSampleFile('choir-paschal-troparion.mp3', 'Christ is risen.MP3'));
    await expect(page.getByLabel('Title')).toHaveValue('Christ is risen');
    await saveForm(page);
    await expect.poll(async () => (await fetchFeed()).tracks).toHaveLength(1);
  });

  const app = await openApp(page);

  await test.step('see the content in the app', async () => {
    await expect(app.getByText('Holy Trinity Skete').first()).toBeVisible();
    await press(app, 'Galleries');
    await press(app, 'Bright Week, 2 photos');
    const thumbnail = app.getByRole('button', { name: 'Blessing the baskets' }).locator('img');
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 640);
    await app.goto('/listen?collection=choir');
    await expect(app.getByRole('button', { name: /^Play Christ is risen/ })).toBeVisible();
  });

  await test.step('send a request from the app', async () => {
    await app.goto('/requests/new');
    await app.getByRole('textbox', { name: 'Add a baptismal name' }).fill('Anna, Ксения');
    await press(app, 'Add name');
    await press(app, /^I agree/, 'checkbox');
    await press(app, 'Submit');
    await expect(app.getByText('Your request is sent')).toBeVisible();
  });

  await test.step('print its slip', async () => {
    await followLink(page, 'Slips to print');
    const slip = page.locator('.slip');
    await expect(slip).toHaveText(/For the health of\s+Anna\s*Ксения\s+Forty days · until/);
    await expect(slip).toHaveCSS('color', 'rgb(171, 43, 29)');
    // Printing to PDF fires the same events as the browser's print dialog.
    await page.pdf({ path: test.info().outputPath('slips.pdf'), format: 'A4' });
    await press(page, 'Yes, they printed');
    await expect(page.getByText('Nothing is waiting to be printed.')).toBeVisible();
  });
});

test('a refused file is named, and the rest of the batch and the form are kept', async ({
  page,
}) => {
  await page.goto(`${SERVER_URL}/admin/albums/create`);
  await page.getByLabel('Title').fill('Harvest');

  await page
    .getByLabel('Add photos')
    .setInputFiles([
      readSampleFile('kulich.jpg', 'first.jpg'),
      readSampleFile('prayer-bells.mp3', 'bells.jpg'),
      readSampleFile('apples.jpg', 'last.jpg'),
    ]);

  await expect(page.getByText('“bells.jpg” is not a picture')).toBeVisible();
  await saveForm(page);
  await expect(page.getByRole('link', { name: 'Harvest 2 photos' })).toBeVisible();
});

test('the preview of an article shows an uploaded picture with its caption', async ({ page }) => {
  await page.goto(`${SERVER_URL}/admin/articles/edit?pk=history`);

  await page.getByLabel('Add a picture').setInputFiles(readSampleFile('apples.jpg', 'apples.jpg'));
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue(/\/media\//);
  await page.keyboard.type('The orchard');

  const preview = page.getByRole('region', { name: 'Preview' });
  await expect(preview.locator('img')).toBeVisible();
  await expect(preview).toContainText('The orchard');
});

test('text typed before the login ended is saved after logging in again', async ({
  page,
  context,
}) => {
  await page.goto(`${SERVER_URL}/admin/articles/edit?pk=miracles`);
  await page.getByLabel('Text', { exact: true }).fill('The spring never freezes');
  await context.clearCookies();

  await press(page, 'Save');
  const loginPage = context.waitForEvent('page');
  await press(page, 'Log in again in a new tab', 'link');
  await logIn(await loginPage);
  await saveForm(page);

  await expect(page.getByRole('link', { name: /Miracles and healings 4 words/ })).toBeVisible();
});

test('a form keeps its text while the server cannot be reached', async ({ page, context }) => {
  await page.goto(`${SERVER_URL}/admin/donations/edit?pk=1`);
  await page.getByLabel('Account holder').fill('Holy Trinity Skete');
  await context.setOffline(true);

  await press(page, 'Save');

  await expect(page.getByText('the server cannot be reached')).toBeVisible();
  await expect(page.getByLabel('Account holder')).toHaveValue('Holy Trinity Skete');
});

test('a double click on Save adds one item', async ({ page }) => {
  await page.goto(`${SERVER_URL}/admin/albums/create`);
  await page.getByLabel('Title').fill('Theophany');

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await expect(page.getByRole('link', { name: /^Theophany/ })).toHaveCount(1);
});

test('an item is deleted only after confirmation', async ({ page }) => {
  await page.goto(`${SERVER_URL}/admin/request-types/create`);
  await page.getByLabel('Name', { exact: true }).fill('Akathist');
  await page.getByLabel('For how many days').fill('1');
  await saveForm(page);
  await page.waitForLoadState();

  await press(page, 'Delete: Akathist');
  await press(page, 'Keep');
  await press(page, 'Delete: Akathist');
  await press(page, 'Delete');

  await expect(page.getByText('“Akathist” was deleted.')).toBeVisible();
});

test('every page of the menu fits a phone and has no accessibility violation', async ({ page }) => {
  const menuUrls = await page
    .locator('nav a')
    .evaluateAll((links) => links.map((link) => link.getAttribute('href')));
  await page.setViewportSize({ width: 320, height: 568 });

  const problems: string[] = [];
  for (const url of menuUrls) {
    await page.goto(String(url));
    const { violations } = await new AxeBuilder({ page }).analyze();
    problems.push(...violations.map((violation) => `${url}: ${violation.id}`));
    if (await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth)) {
      problems.push(`${url}: horizontal overflow`);
    }
  }

  expect(menuUrls.length).toBeGreaterThan(10);
  expect(problems).toEqual([]);
});
