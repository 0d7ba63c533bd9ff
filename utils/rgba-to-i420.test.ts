import fc from 'fast-check';

import { frameToRgba } from './frame-to-rgba';
import { packedFrame, packedSize } from './packed-frame';
import { rgbaToI420 } from './rgba-to-i420';

it('gives back any colour at any size, odd ones included', () => {
  const side = fc.integer({ min: 1, max: 7 });
  const level = fc.oneof(fc.nat(255), fc.constantFrom(0, 255));
  fc.assert(
    fc.property(side, side, fc.tuple(level, level, level), (width, height, colour) => {
      const data = Uint8ClampedArray.from(
        { length: 4 * width * height },
        (_, at) => colour[at % 4] ?? 255,
      );
      const pixels = new Uint8Array(packedSize(width, height));
      rgbaToI420({ data, width, height }, pixels);
      const back = frameToRgba(
        packedFrame(pixels, { timestampNs: 0, width, height, fullRange: true }),
      );
      expect(Math.max(...data.map((value, at) => Math.abs(value - back[at])))).toBeLessThanOrEqual(
        2,
      );
    }),
    { seed: 3 },
  );
});
