import { SAMPLE_RATE } from '@/constants/audio';
import { CAMERA_PROBLEMS } from '@/constants/camera-problems';
import { NS_PER_MS, NS_PER_S } from '@/constants/time';
import { TONES } from '@/constants/tones';
import type { AudioChunk } from '@/types/audio';
import type { CameraProblem } from '@/types/camera';
import type { CameraTrial, Finding, SoundTrial, WordTrial } from '@/types/phone-check';
import { mean, sum } from '@/utils/statistics';

import { findToneOnsetNs } from './tone-onset';

const CAMERA_RATES = [30, 60, 120, 240];
/** One half second's measured rate can be a little over the camera's own. */
const RATE_SLACK = 1.1;
const MIN_FPS = 24;
const MIN_SHORT_SIDE = 360;
const MAX_DROPPED_PERCENT = 5;
/** From the future at one end, and at the other older than any camera or microphone keeps it. */
const AGE_MS = { least: -20, most: 250 };
/** What a time may be off by. */
const TOLERANCE_MS = 20;
const MAX_ANSWER_MS = 1000;

const LIGHTEN = 'Turn off battery saving, close other apps and let the phone cool.';

const pass = (result: string): Finding => ({ grade: 'pass', result });
const warn = (result: string, advice: string): Finding => ({ grade: 'warn', result, advice });
const fail = (result: string, advice: string): Finding => ({ grade: 'fail', result, advice });

const cameraFailure = (problem: CameraProblem) =>
  fail(CAMERA_PROBLEMS[problem].title, CAMERA_PROBLEMS[problem].advice);

const soundFailure = (trial: Extract<SoundTrial, { problem: string }>) =>
  trial.problem === 'denied'
    ? fail('The microphone is not allowed', 'Allow it in Settings, or use the countdown.')
    : fail('The microphone failed', `${trial.reason} Close whatever may be using it.`);

const durationNs = ({ samples }: AudioChunk) => (samples.length / SAMPLE_RATE) * NS_PER_S;
const toMs = (ns: number) => Math.round(ns / NS_PER_MS);

export function judgeFrames(camera: CameraTrial): Finding {
  if ('problem' in camera) return cameraFailure(camera.problem);
  const { width, height, lowLight } = camera.statuses[camera.statuses.length - 1].value;
  const fps = Math.round(mean(camera.statuses.map(({ value }) => value.fps)));
  const result = `${fps} fps at ${width} × ${height}`;
  if (fps < MIN_FPS) {
    return fail(
      result,
      lowLight ? 'A camera slows down in the dark. Check again in daylight.' : LIGHTEN,
    );
  }
  if (Math.min(width, height) >= MIN_SHORT_SIDE) return pass(result);
  return warn(result, 'The picture is small. Stand the camera close to your lane.');
}

/** Against the camera's own rate, which its best half second gives away. */
export function judgeDropped(camera: CameraTrial): Finding {
  if ('problem' in camera) return fail('Not measured', 'Get the camera working first.');
  const rates = camera.statuses.map(({ value }) => value.fps);
  const best = Math.max(...rates);
  const full = CAMERA_RATES.find((rate) => best < rate * RATE_SLACK) ?? best;
  const percent = Math.max(0, Math.round(100 * (1 - mean(rates) / full)));
  const result = `${percent}% of ${Math.round(full)} a second`;
  return percent <= MAX_DROPPED_PERCENT
    ? pass(result)
    : warn(result, `Check in daylight. ${LIGHTEN}`);
}

/** A stamp on another clock seems too old or too new, and one at a wrong rate drifts. */
export function judgeClocks(camera: CameraTrial, sound: SoundTrial): Finding {
  if ('problem' in camera && camera.problem === 'bad-clock') return cameraFailure(camera.problem);
  if ('problem' in camera || 'problem' in sound) {
    return fail('Not measured', 'Get the camera and the microphone working first.');
  }
  // The promptest arrival is the one that a busy thread delayed least.
  const [frameMs, soundMs] = [
    camera.statuses.map(({ value, arrivedNs }) => arrivedNs - value.timestampNs),
    sound.chunks.map(({ value, arrivedNs }) => arrivedNs - value.timestampNs - durationNs(value)),
  ].map((agesNs) => toMs(Math.min(...agesNs)));
  const chunks = sound.chunks.map(({ value }) => value);
  const stampedNs = chunks[chunks.length - 1].timestampNs - chunks[0].timestampNs;
  const driftMs = Math.abs(toMs(stampedNs - sum(chunks.slice(0, -1).map(durationNs))));
  const result = `Lag: camera ${frameMs} ms, microphone ${soundMs} ms`;
  const advice = 'Restart the phone. Until this passes, do not trust its times.';
  if ([frameMs, soundMs].some((ms) => ms < AGE_MS.least || ms > AGE_MS.most))
    return fail(result, advice);
  if (driftMs <= TOLERANCE_MS) return pass(result);
  return fail(`The sound slipped ${driftMs} ms against its clock`, advice);
}

export function judgeTone(sound: SoundTrial): Finding {
  if ('problem' in sound) return soundFailure(sound);
  if (sound.soundedNs === null)
    return fail('It did not play', 'End any call, and allow this app to play sound.');
  const chunks = sound.chunks.map(({ value }) => value);
  const onsetNs = findToneOnsetNs(chunks, TONES.go.hz[0], TONES.go.durationMs);
  if (onsetNs === null)
    return fail('Not heard', 'Turn the volume up, uncover the speaker and check somewhere quiet.');
  const delayMs = toMs(onsetNs - sound.soundedNs);
  const result = `Heard ${Math.abs(delayMs)} ms ${delayMs < 0 ? 'before' : 'after'} it was due`;
  if (Math.abs(delayMs) <= TOLERANCE_MS) return pass(result);
  return fail(
    result,
    'Disconnect earbuds and speakers. If the gap stays, times can be off by as much.',
  );
}

const WORD_ADVICE = {
  bundled: 'Restart the app. Until this passes, START may be missed: use the countdown.',
  system:
    'This is only a second opinion. To add it, turn on English Dictation on an iPhone, or download offline English on Android 13 or later.',
};

export function judgeWord(name: keyof typeof WORD_ADVICE, word: WordTrial): Finding {
  const problem = name === 'bundled' ? fail : warn;
  if ('problem' in word) {
    return word.problem === 'denied'
      ? fail('Not allowed', 'Allow the microphone and speech recognition in Settings.')
      : problem('It did not run', `${word.reason} ${WORD_ADVICE[name]}`);
  }
  if (!word.confirmed) return problem('It missed the word', WORD_ADVICE[name]);
  const result = `Confirmed START in ${Math.round(word.answerMs)} ms`;
  if (word.answerMs <= MAX_ANSWER_MS) return pass(result);
  return warn(result, 'The beep may come late, so go on your shout. The time is still right.');
}
