import fc from 'fast-check';

import { drawnSize, lineToViewX, viewXToLine } from './line-geometry';

const side = fc.integer({ min: 100, max: 4000 });
const size = fc.record({ width: side, height: side });
const fraction = fc.double({ min: 0, max: 1, noNaN: true });

test('a landscape picture in a portrait view shows only its middle', () => {
  const width = drawnSize({ width: 1280, height: 720 }, { width: 320, height: 360 }, 'cover').width;
  expect([0, 160, 320].map((x) => viewXToLine(x, width, 320))).toEqual([0.25, 0.5, 0.75]);
});

test('the finger, the frame and the photo agree on the column for every shape', () => {
  fc.assert(
    fc.property(size, size, size, fraction, (frame, preview, photo, across) => {
      const fingerX = across * preview.width;
      const previewWidth = drawnSize(frame, preview, 'cover').width;
      const lineX = viewXToLine(fingerX, previewWidth, preview.width);

      const zoom = Math.max(preview.width / frame.width, preview.height / frame.height);
      const column = (frame.width - preview.width / zoom) / 2 + fingerX / zoom;
      expect(lineX * frame.width).toBeCloseTo(column, 6);
      expect(lineToViewX(lineX, previewWidth, preview.width)).toBeCloseTo(fingerX, 6);

      const shrink = Math.min(photo.width / frame.width, photo.height / frame.height);
      const photoX = lineToViewX(lineX, drawnSize(frame, photo, 'contain').width, photo.width);
      expect(photoX).toBeCloseTo((photo.width - frame.width * shrink) / 2 + column * shrink, 6);
    }),
    { seed: 1 },
  );
});

test('a finger that leaves the view keeps the line at its edge', () => {
  expect([-50, 400].map((x) => viewXToLine(x, 320, 320))).toEqual([0, 1]);
});
