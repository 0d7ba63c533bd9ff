import { drawnSize, lineToViewX } from './line-geometry';

const wide = { width: 1280, height: 720 };
const view = { width: 320, height: 360 };

test('a picture fills its view, or fits inside it', () => {
  expect(drawnSize(wide, view, 'cover')).toEqual({ width: 640, height: 360 });
  expect(drawnSize(wide, view, 'contain')).toEqual({ width: 320, height: 180 });
});

test('the line keeps its column in a picture that is narrower than the view', () => {
  expect([0, 0.25, 1].map((lineX) => lineToViewX(lineX, 200, 320))).toEqual([60, 110, 260]);
});
