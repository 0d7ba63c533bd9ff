import { SAMPLE_RATE } from '@/constants/audio';
import { NS_PER_S } from '@/constants/time';
import type { AudioChunk } from '@/types/audio';

import { runFfmpeg, timedInput } from './ffmpeg';
import { readBlocks } from './read-blocks';

const SAMPLES_PER_CHUNK = 320;

/** Yields the file's sound in 20 ms chunks, stamped from the start of the file. */
export async function* decodeAudio(file: string, startS?: number): AsyncGenerator<AudioChunk> {
  const { input, pts } = timedInput(file, startS);
  // Silence fills a late start or a gap, so that counting samples keeps to the file's timeline.
  const filter = `asetpts=${pts},aresample=${SAMPLE_RATE}:async=1:first_pts=0:min_hard_comp=0.01`;
  const output = ['-vn', '-af', filter, '-ac', '1', '-f', 'f32le', '-'];
  const { ffmpeg, succeeded } = runFfmpeg(['-v', 'quiet', ...input, ...output]);
  try {
    let position = 0;
    for await (const block of readBlocks(ffmpeg.stdout, SAMPLES_PER_CHUNK * 4)) {
      const samples = new Float32Array(block.slice().buffer);
      yield { timestampNs: (position / SAMPLE_RATE) * NS_PER_S, samples };
      position += samples.length;
    }
    if (!(await succeeded)) throw new Error(`Cannot decode the sound in ${file}.`);
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
