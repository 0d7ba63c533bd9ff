import { decodeAudio } from '@/scripts/media/decode-audio';
import { decodeVideo } from '@/scripts/media/decode-video';
import type { AudioChunk } from '@/types/audio';
import type { Frame } from '@/types/camera';

async function* nothing(): AsyncGenerator<never> {}

/** A file's frames and sound in one stream, in the order in which a phone would receive them. */
export async function* readTimeline(
  file: string,
  wanted: { video: boolean; audio: boolean; startS?: number },
): AsyncGenerator<Frame | AudioChunk> {
  const frames = wanted.video ? decodeVideo(file, wanted.startS) : nothing();
  const chunks = wanted.audio ? decodeAudio(file, wanted.startS) : nothing();
  try {
    let [frame, chunk] = await Promise.all([frames.next(), chunks.next()]);
    while (!frame.done || !chunk.done) {
      if (!frame.done && (chunk.done || frame.value.timestampNs <= chunk.value.timestampNs)) {
        yield frame.value;
        frame = await frames.next();
      } else if (!chunk.done) {
        yield chunk.value;
        chunk = await chunks.next();
      }
    }
  } finally {
    await Promise.all([frames.return(undefined), chunks.return(undefined)]);
  }
}
