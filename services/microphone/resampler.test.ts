import fc from 'fast-check';

import { SAMPLE_RATE } from '@/constants/audio';

import { createResampler } from './resampler';

const START_S = 7;

/** Every output sample of a tone, fed in blocks of the given sizes, with its stamped time. */
function resampleTone(hz, rate, blockSizes) {
  const resample = createResampler(rate);
  let fed = 0;
  return blockSizes.flatMap((length) => {
    const blockS = START_S + fed / rate;
    fed += length;
    const tone = (_, at) => Math.sin(2 * Math.PI * hz * (blockS + at / rate));
    const { timestampNs, samples } = resample(Float32Array.from({ length }, tone), blockS * 1e9);
    return [...samples].map((value, at) => ({ value, s: timestampNs / 1e9 + at / SAMPLE_RATE }));
  });
}

it('keeps each sound at its time, at any rate and in blocks of any size', () => {
  const rates = fc.constantFrom(8000, 16000, 22050, 44100, 48000, 96000);
  const blocks = fc.array(fc.integer({ min: 1, max: 700 }), { maxLength: 8 });
  fc.assert(
    fc.property(rates, blocks, (rate, sizes) => {
      const output = resampleTone(1000, rate, [...sizes, 1000]);
      const gaps = output
        .slice(1)
        .map(({ s }, at) => Math.abs((s - output[at].s) * SAMPLE_RATE - 1));
      const errors = output
        .filter(({ s }) => s > START_S + 0.002)
        .map(({ value, s }) => Math.abs(value - Math.sin(2000 * Math.PI * s)));
      expect(errors.length).toBeGreaterThan(100);
      expect(Math.max(...gaps)).toBeLessThan(1e-3);
      expect(Math.max(...errors)).toBeLessThan(0.01);
    }),
    { seed: 2, numRuns: 60 },
  );
});

it('does not fold a high sound down among the voice', () => {
  const output = resampleTone(15000, 48000, [4800]).slice(20);
  expect(Math.max(...output.map(({ value }) => Math.abs(value)))).toBeLessThan(0.005);
});
