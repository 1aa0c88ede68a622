import { clampOffset, fitSize, getZoomedOffset } from './zoom';

const VIEWPORT = { width: 400, height: 800 };

test('fits a landscape photo to the width', () => {
  expect(fitSize({ width: 1600, height: 800 }, VIEWPORT)).toEqual({ width: 400, height: 200 });
});

test('fits a tall photo to the height', () => {
  expect(fitSize({ width: 400, height: 1600 }, VIEWPORT)).toEqual({ width: 200, height: 800 });
});

test('stops the edge of the content at the edge of the viewport', () => {
  expect([clampOffset(500, 1000, 400), clampOffset(-500, 1000, 400)]).toEqual([300, -300]);
});

test('centres content that is smaller than the viewport', () => {
  expect(clampOffset(50, 300, 400)).toBe(0);
});

test('keeps the content under the focal point still', () => {
  const [offset, focalOffset, scaleRatio] = [20, 100, 3];

  const zoomedOffset = getZoomedOffset(offset, focalOffset, scaleRatio);

  expect(zoomedOffset + (focalOffset - offset) * scaleRatio).toBe(focalOffset);
});
