import { materialIcons } from './materialIcons';

test('every icon is one filled path, which is all that Icon draws', () => {
  const otherIcons = Object.entries(materialIcons).filter(
    ([, icon]) => !/^<path fill="currentColor" d="[^"]+"\/>$/.test(icon.body),
  );

  expect(otherIcons).toEqual([]);
});
