import { on } from 'node:events';
import { createInterface } from 'node:readline';

import type { Frame } from '@/types/camera';
import { packedFrame, packedSize } from '@/utils/packed-frame';

import { runFfmpeg, timedInput } from './ffmpeg';
import { readBlocks } from './read-blocks';

const FRAME_LOG = /showinfo.* pts: *(-?\d+) .* s:(\d+)x(\d+) /;
/** ffmpeg decodes what there is of such a file, and exits 0. */
const CUT_SHORT_LOG = /partial file|ended prematurely/i;
const NS_PER_TICK = 1000;

async function nextFrameInfo(lines: AsyncIterator<string[]>) {
  for (let line = await lines.next(); !line.done; line = await lines.next()) {
    const [ticks, width, height] = FRAME_LOG.exec(line.value[0])?.slice(1).map(Number) ?? [];
    if (width) return { timestampNs: ticks * NS_PER_TICK, width, height };
  }
  return null;
}

/** Yields upright frames with the file's own timestamps. As with a camera, each replaces the last. */
export async function* decodeVideo(file: string, startS?: number): AsyncGenerator<Frame> {
  const { input, pts } = timedInput(file, startS);
  // Raw video carries no timestamps, so they are read from the log, one line a frame.
  const filter = `scale=out_range=tv,format=yuv420p,settb=AVTB,setpts=${pts},showinfo=checksum=0`;
  const output = ['-an', '-vf', filter, '-fps_mode', 'passthrough', '-f', 'rawvideo', '-'];
  const { ffmpeg, succeeded } = runFfmpeg([...input, ...output]);
  let cutShort = false;
  const log = createInterface(ffmpeg.stderr).on(
    'line',
    (line) => (cutShort ||= CUT_SHORT_LOG.test(line)),
  );
  const lines = on(log, 'line', { close: ['close'] });
  try {
    let info = await nextFrameInfo(lines);
    if (!info) throw new Error(`Cannot decode the picture in ${file}.`);
    const { width, height } = info;
    for await (const pixels of readBlocks(ffmpeg.stdout, packedSize(width, height))) {
      if (!info) break;
      yield packedFrame(pixels, { timestampNs: info.timestampNs, width, height, fullRange: false });
      info = await nextFrameInfo(lines);
    }
    if (cutShort) throw new Error(`${file} is cut short. Copy the recording again.`);
    if (!(await succeeded)) throw new Error(`Cannot decode the picture in ${file}.`);
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
