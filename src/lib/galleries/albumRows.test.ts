import { buildAlbum } from '@test/builders/album';

import { buildAlbumRows } from './albumRows';

function buildAlbums(...years) {
  return years.map((year, index) => buildAlbum({ id: String(index), year }));
}

function summarizeRow(row) {
  return row.year ?? row.album?.id ?? row.albums.map(({ id }) => id);
}

test('groups albums by year, newest first', () => {
  const rows = buildAlbumRows(buildAlbums(2023, 2026, 2023), false);

  expect(rows.map(summarizeRow)).toEqual([2026, '1', 2023, '0', '2']);
});

test('pairs an even number of albums', () => {
  const rows = buildAlbumRows(buildAlbums(2026, 2026, 2026, 2026), true);

  expect(rows.map(summarizeRow)).toEqual([2026, ['0', '1'], ['2', '3']]);
});

test('gives the first of an odd number of albums its own row', () => {
  const rows = buildAlbumRows(buildAlbums(2026, 2026, 2026), true);

  expect(rows.map(summarizeRow)).toEqual([2026, '0', ['1', '2']]);
});
