import fc from 'fast-check';

import { SAMPLE_RATE } from '@/constants/audio';
import { TONES } from '@/constants/tones';
import { mix, noise, vowel } from '@/timing/voice/testing/sounds';

import { judgeClocks, judgeDropped, judgeFrames, judgeTone, judgeWord } from './judge';

const ORIGIN_NS = 5e12;
const CHUNK = 800;

function camera(rates, { ageMs = 45, ...status } = {}) {
  const statuses = rates.map((fps, index) => {
    const timestampNs = ORIGIN_NS + index * 0.5e9;
    const value = { timestampNs, fps, width: 720, height: 1280, lowLight: false, ...status };
    return { value, arrivedNs: timestampNs + (ageMs + 300 * index) * 1e6 };
  });
  return { statuses };
}

const tone = (level, hz = TONES.go.hz[0], seconds = 0.5) =>
  new Float32Array(seconds * SAMPLE_RATE).map(
    (_, at) => level * Math.sin((2 * Math.PI * hz * at) / SAMPLE_RATE),
  );

/** The tone is due one second in. */
function sound(parts, { ageMs = 15, pace = 1, background = 0.01 } = {}) {
  const samples = mix(noise(2.5, background), ...parts);
  const chunks = Array.from({ length: samples.length / CHUNK }, (_, index) => {
    const timestampNs = ORIGIN_NS + index * 50e6 * pace;
    const value = { timestampNs, samples: samples.subarray(index * CHUNK, (index + 1) * CHUNK) };
    return { value, arrivedNs: timestampNs + (50 + ageMs) * 1e6 };
  });
  return { chunks, soundedNs: ORIGIN_NS + 1e9 };
}

it.each([
  [camera([120, 120]), 'pass', /^120 fps at 720 × 1280$/],
  [camera([30, 29]), 'pass', /30 fps/],
  [camera([15, 15], { lowLight: true }), 'fail', /daylight/],
  [camera([15, 15]), 'fail', /cool/],
  [camera([30, 30], { width: 320, height: 240 }), 'warn', /small/],
  [{ problem: 'busy' }, 'fail', /Close the call/],
])('judges the frame rate and size: %#', (trial, grade, text) => {
  const finding = judgeFrames(trial);
  expect(finding.grade).toBe(grade);
  expect(finding.advice ?? finding.result).toMatch(text);
});

it.each([
  [[120, 121, 119], 'pass', '0% of 120 a second'],
  [[29.97, 29.97], 'pass', '0% of 30 a second'],
  [[60, 60, 42], 'warn', '10% of 60 a second'],
  [[90, 90], 'warn', '25% of 120 a second'],
])('counts dropped frames in %j', (rates, grade, result) => {
  expect(judgeDropped(camera(rates))).toMatchObject({ grade, result });
});

it.each([
  [{}, {}, 'pass', 'Lag: camera 45 ms, microphone 15 ms'],
  [{ ageMs: 400 }, {}, 'fail', 'camera 400 ms'],
  [{}, { ageMs: -60 }, 'fail', 'microphone -60 ms'],
  [{}, { pace: 48 / 44.1 }, 'fail', 'slipped 217 ms'],
])('judges the clocks of %j and %j', (frames, samples, grade, result) => {
  expect(judgeClocks(camera([60, 60], frames), sound([], samples))).toMatchObject({
    grade,
    result: expect.stringContaining(result),
  });
});

it('passes no clock that it could not read', () => {
  expect(judgeClocks({ problem: 'bad-clock' }, sound([])).result).toMatch('cannot be trusted');
  expect(judgeClocks(camera([60]), { problem: 'denied' }).grade).toBe('fail');
});

it("measures the tone's delay to 3 ms, at any level, in noise and with an echo", () => {
  const delays = fc.integer({ min: -200, max: 400 });
  const levels = fc.constantFrom(0.02, 0.1, 0.7);
  const property = fc.property(delays, levels, (delayMs, level) => {
    const atS = 1 + delayMs / 1000;
    const { grade, result } = judgeTone(
      sound([
        [atS, tone(level)],
        [atS + 0.06, tone(level / 8)],
      ]),
    );
    const [, size, side] = result.match(/(\d+) ms (\w+)/);
    const measuredMs = side === 'before' ? -size : +size;
    expect(Math.abs(measuredMs - delayMs)).toBeLessThanOrEqual(3);
    expect(grade).toBe(Math.abs(measuredMs) <= 20 ? 'pass' : 'fail');
  });
  fc.assert(property, { seed: 14, numRuns: 12, examples: [[4, 0.1]] });
});

it.each([
  ['silence', [], 0],
  ['noise', [], 0.2],
  ['a shout', [[1, vowel()]], 0.01],
  ['another pitch', [[1, tone(0.5, 660)]], 0.01],
  ['a chirp at its pitch', [[1, tone(0.5, TONES.go.hz[0], 0.25)]], 0.01],
])('does not take %s for the tone', (_name, parts, background) => {
  expect(judgeTone(sound(parts, { background }))).toMatchObject({
    grade: 'fail',
    result: 'Not heard',
  });
});

it.each([
  ['bundled', { confirmed: true, answerMs: 180 }, 'pass'],
  ['bundled', { confirmed: true, answerMs: 1400 }, 'warn'],
  ['bundled', { confirmed: false, answerMs: 0 }, 'fail'],
  ['system', { problem: 'failed', reason: '' }, 'warn'],
  ['system', { problem: 'denied' }, 'fail'],
])('grades the %s recogniser with %j as %s', (name, trial, grade) => {
  expect(judgeWord(name, trial).grade).toBe(grade);
});
