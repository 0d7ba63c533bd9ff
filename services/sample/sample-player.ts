import { SAMPLE_RATE } from '@/constants/audio';
import { NS_PER_MS, NS_PER_S } from '@/constants/time';
import { createPictureReader, type FrameSink } from '@/services/camera/browser-frames';
import { nowNs } from '@/services/clock.web';
import type { CameraFault } from '@/types/camera';
import type { MicrophoneListener } from '@/types/capture';

import { loadSamplePictures, loadSampleSound, sampleUri } from './sample-file';

const FRAME_NS = NS_PER_S / 60;
const SAMPLE_NS = NS_PER_S / SAMPLE_RATE;
const CHUNK_MS = 20;
/** The file opens with this much background before the word. */
const QUIET_SAMPLES = SAMPLE_RATE;

/** When the file's first moment falls on the page's clock, or null while rewound. */
let originNs: number | null = null;
let speaker: HTMLAudioElement | undefined;

const nextFrameNs = () => (Math.floor(nowNs() / FRAME_NS) + 1) * FRAME_NS;

async function waitUntil(timeNs: number) {
  const waitMs = (timeNs - nowNs()) / NS_PER_MS;
  if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.ceil(waitMs)));
}

export function playSample() {
  originNs = nextFrameNs();
  speaker ??= new Audio(sampleUri());
  speaker.currentTime = 0;
  // It is only for the listener's ears: the timer is fed the decoded samples.
  speaker.play().catch(() => {});
}

export function rewindSample() {
  originNs = null;
  speaker?.pause();
}

/**
 * Stands in for the camera until `signal` stops it. A busy machine delivers the frames late,
 * but all of them, each with the time that the file gives it.
 */
export async function runSampleCamera(
  sink: FrameSink,
  signal: AbortSignal,
): Promise<CameraFault | null> {
  signal.addEventListener('abort', rewindSample);
  const pictures = await loadSamplePictures();
  if (!pictures) return 'unsupported';
  const readPicture = createPictureReader();

  while (!signal.aborted) {
    const origin = originNs;
    const isCurrent = () => origin === originNs && !signal.aborted;
    let picture;
    for await (const sample of pictures.samples()) {
      const timestampNs = (origin ?? 0) + sample.timestamp * NS_PER_S;
      const video = sample.toVideoFrame();
      sample.close();
      try {
        picture = await readPicture(video);
        await waitUntil(timestampNs);
        sink.show(video);
      } finally {
        video.close();
      }
      if (origin === null || !isCurrent()) break;
      sink.deliver({ ...picture, timestampNs });
    }
    if (!picture) return 'failed';
    while (isCurrent()) {
      const timestampNs = nextFrameNs();
      await waitUntil(timestampNs);
      if (isCurrent()) sink.deliver({ ...picture, timestampNs });
    }
  }
  return null;
}

/** Outside the file its background goes on: a jump from dead silence would sound like a voice. */
function soundAt(sound: Float32Array, tick: number) {
  const inFile = originNs === null ? undefined : sound[tick - Math.round(originNs / SAMPLE_NS)];
  // Played forwards then backwards, so that there is no seam.
  return inFile ?? sound[Math.abs((tick % (2 * QUIET_SAMPLES)) - QUIET_SAMPLES)];
}

export async function openSampleMicrophone({ onChunk }: MicrophoneListener) {
  const sound = await loadSampleSound();
  const currentTick = () => Math.floor(nowNs() / SAMPLE_NS);
  let nextTick = currentTick();
  const timer = setInterval(() => {
    const firstTick = nextTick;
    nextTick = currentTick();
    if (nextTick === firstTick) return;
    const samples = new Float32Array(nextTick - firstTick);
    for (let at = 0; at < samples.length; at++) samples[at] = soundAt(sound, firstTick + at);
    onChunk({ timestampNs: firstTick * SAMPLE_NS, samples });
  }, CHUNK_MS);
  return { close: () => clearInterval(timer) };
}
