import { buildEmptyFeed } from '@test/builders/feed';

import { getHostName, listBankDetails } from './donationDetails';

const EMPTY_DONATE = buildEmptyFeed().donate;

test('shows an IBAN in groups of four and copies it without spaces', () => {
  expect(listBankDetails({ ...EMPTY_DONATE, iban: 'gb82 west 123456 98765432' })).toEqual([
    {
      label: 'IBAN',
      displayText: 'GB82 WEST 1234 5698 7654 32',
      clipboardText: 'GB82WEST12345698765432',
    },
  ]);
});

test('leaves an account number that is not an IBAN as it was typed', () => {
  expect(listBankDetails({ ...EMPTY_DONATE, iban: '12-34-56 00012345' })).toMatchObject([
    { label: 'Account number', clipboardText: '12-34-56 00012345' },
  ]);
});

test('omits blank fields', () => {
  expect(listBankDetails({ ...EMPTY_DONATE, bic: '  ' })).toEqual([]);
});

test.each([
  ['https://www.example.org/give?amount=5', 'example.org'],
  ['https://pay.example.org:8443', 'pay.example.org'],
  ['https://name@example.org/', 'example.org'],
  ['example.org', undefined],
])('the host name of %s is %s', (url, expected) => {
  expect(getHostName(url)).toBe(expected);
});
