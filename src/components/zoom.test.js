import { MAX_ZOOM, panned, UNZOOMED, zoomed } from './zoom';

const frame = { width: 400, height: 800 };

test('the point under the fingers stays still', () => {
  const view = zoomed(UNZOOMED, frame, 2, { x: 300, y: 200 });
  expect(view).toEqual({ scale: 2, x: -100, y: 200 });
});

test('zoom stops at both ends, and zooming out centers the picture', () => {
  const closest = zoomed(UNZOOMED, frame, 100, { x: 0, y: 0 });
  expect(closest.scale).toBe(MAX_ZOOM);
  expect(zoomed(closest, frame, 0.001)).toEqual(UNZOOMED);
});

test('a picture cannot be dragged out of its frame', () => {
  const view = panned({ scale: 2, x: 0, y: 0 }, frame, 9999, -9999);
  expect(view).toEqual({ scale: 2, x: 200, y: -400 });
});
