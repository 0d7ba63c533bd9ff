import path from 'node:path';

import { SAMPLE_RATE } from '@/constants/audio';
import { NS_PER_S } from '@/constants/time';
import { decodeAudio } from '@/scripts/media/decode-audio';
import { createVoiceStart } from '@/timing/voice/voice-start';

export const SAMPLE_FILE = path.join(__dirname, '../../assets/sample/sprint-50m.mp4');

/** Seconds into the sample. */
const QUIET = [0.1, 1.1];
const WORD = [1.1, 2.8];
const LABELLED_END = 2;

/** Where the listener ends the word. Sprints are laid out from there, so their times are exact. */
async function findWordEndS(quiet: number[], word: number[]) {
  let endS = NaN;
  const listener = createVoiceStart({
    recognisers: [{ recognise: async () => ({ score: 1 }) }],
    voiceprints: () => [],
    events: {
      onWord: (_, endNs) => (endS = endNs / NS_PER_S),
      onBurst() {},
      onLevel() {},
      onError() {},
    },
  });
  listener.arm();
  const timestampNs = (-quiet.length / SAMPLE_RATE) * NS_PER_S;
  listener.hear({ timestampNs, samples: Float32Array.from([...quiet, ...word, ...quiet]) });
  await listener.finish();
  if (Math.abs(WORD[0] + endS - LABELLED_END) < 0.1) return endS;
  throw new Error(`The sample's word ends at ${LABELLED_END} s, not at ${WORD[0] + endS} s.`);
}

/** The sample's START, and its background as a seamless loop. */
export async function loadSpokenStart() {
  const all: number[] = [];
  for await (const { samples } of decodeAudio(SAMPLE_FILE)) all.push(...samples);
  const cut = (span: number[]) => all.slice(...span.map((s) => Math.round(s * SAMPLE_RATE)));
  const sounds = { quiet: [...cut(QUIET), ...cut(QUIET).reverse()], word: cut(WORD) };
  return { sounds, wordEndS: await findWordEndS(sounds.quiet, sounds.word) };
}
