import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import which from 'which';
import { z } from 'zod';

const probeSchema = z.object({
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
export const asLocalFile = (file: string) => `file:${resolve(file)}`;

export function runFfmpeg(args: string[]) {
  const ffmpeg = spawn(locate('ffmpeg'), ['-hide_banner', '-nostats', '-nostdin', ...args]);
  // Without a listener, Node discards output that is still unread when the process exits.
  ffmpeg.stdout.on('readable', () => {});
  return { ffmpeg, succeeded: once(ffmpeg, 'exit').then(([code]) => code === 0) };
}

export function probe(file: string): { hasVideo: boolean; hasAudio: boolean } {
  const args = ['-v', 'error', '-show_streams', '-of', 'json', asLocalFile(file)];
  const { status, stdout, stderr } = spawnSync(locate('ffprobe'), args, { encoding: 'utf8' });
  if (status !== 0) throw new Error(`Cannot read ${file}: ${stderr.trim().split(': ').at(-1)}`);

  // Cover art in a sound file counts as a video stream.
  const kinds = probeSchema
    .parse(JSON.parse(stdout))
    .streams.filter((stream) => !stream.disposition.attached_pic)
    .map((stream) => stream.codec_type);
  const found = { hasVideo: kinds.includes('video'), hasAudio: kinds.includes('audio') };
  if (!found.hasVideo && !found.hasAudio) throw new Error(`${file} has neither picture nor sound.`);
  return found;
}
