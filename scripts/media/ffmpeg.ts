import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import which from 'which';
import { z } from 'zod';

const probeSchema = z.object({
  format: z.object({ start_time: z.coerce.number().default(0) }),
  streams: z.array(
    z.object({ codec_type: z.string(), disposition: z.object({ attached_pic: z.number() }) }),
  ),
});

function locate(tool: 'ffmpeg' | 'ffprobe'): string {
  const path = which.sync(tool, { nothrow: true });
  if (!path) throw new Error(`${tool} was not found. Install ffmpeg and put it on the PATH.`);
  return path;
}

/** The prefix keeps a name with a colon or a leading dash from being read as a URL or a flag. */
const asLocalFile = (file: string) => `file:${resolve(file)}`;

export function runFfmpeg(args: string[]) {
  const ffmpeg = spawn(locate('ffmpeg'), ['-hide_banner', '-nostats', '-nostdin', ...args]);
  // Without a listener, Node discards output that is still unread when the process exits.
  ffmpeg.stdout.on('readable', () => {});
  return { ffmpeg, succeeded: once(ffmpeg, 'exit').then(([code]) => code === 0) };
}

/** `startS` is the file's first moment, from which both its picture and its sound are counted. */
export function probe(file: string): { hasVideo: boolean; hasAudio: boolean; startS: number } {
  const args = ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', asLocalFile(file)];
  const { status, stdout, stderr } = spawnSync(locate('ffprobe'), args, { encoding: 'utf8' });
  if (status !== 0) throw new Error(`Cannot read ${file}: ${stderr.trim().split(': ').at(-1)}`);

  const { streams, format } = probeSchema.parse(JSON.parse(stdout));
  // Cover art in a sound file counts as a video stream.
  const kinds = streams
    .filter((stream) => !stream.disposition.attached_pic)
    .map((stream) => stream.codec_type);
  const found = { hasVideo: kinds.includes('video'), hasAudio: kinds.includes('audio') };
  if (!found.hasVideo && !found.hasAudio) throw new Error(`${file} has neither picture nor sound.`);
  return { ...found, startS: format.start_time };
}

/**
 * The input flags, and the expression that counts timestamps from the file's first moment. Left to
 * itself, ffmpeg counts an MPEG-TS stream that is read alone from that stream's own first moment.
 */
export const timedInput = (file: string, startS?: number) => ({
  input: [...(startS === undefined ? [] : ['-copyts']), '-i', asLocalFile(file)],
  pts: `PTS-round((${startS ?? 0})/TB)`,
});
