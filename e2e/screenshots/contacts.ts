import { overrideFeed, press } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const EMPTY_CONTACTS = { addresses: [], phones: [], emails: [], links: [], schedule: '' };

defineScreenshots('contacts', async (page, capture) => {
  await page.goto('/contacts');
  await page.getByText('Open in maps').waitFor();
  await capture('contacts');

  await page.getByText('Website').scrollIntoViewIfNeeded();
  await capture('contacts-end');
});

defineScreenshots('contacts in free form', async (page, capture) => {
  const contacts = {
    addresses: ['1 Lakeside Road, Example Village', 'Town chapel, 14 Market Square, Example Town'],
    phones: ['Guest house: +1 (202) 555-0167 (9:00–17:00)'],
    emails: ['pilgrimage.office.and.guest.house@monastery.example.org'],
    links: [{ label: 'Old website', url: 'http://example.org/' }],
    schedule:
      'Akathist to the Mother of God | First Sunday of the month | After Vespers\nConfession is heard before every Liturgy.',
  };
  await overrideFeed(page, (feed) => ({ ...feed, contacts }));
  await page.goto('/contacts');
  await page.getByText('Old website').scrollIntoViewIfNeeded();
  await capture('contacts-free-form');

  await press(page, 'Old website');
  await capture('contacts-link-failure');
});

defineScreenshots('contacts with no details', async (page, capture) => {
  await overrideFeed(page, (feed) => ({ ...feed, contacts: EMPTY_CONTACTS }));
  await page.goto('/contacts');
  await page.getByText('No contacts yet').scrollIntoViewIfNeeded();
  await capture('contacts-empty');
});
