import { NS_PER_S } from '@/constants/time';
import {
  canReadTracks,
  getPermission,
  isRefusal,
  NS_PER_US,
  readTrack,
  requestPermission,
} from '@/services/browser-media';
import { nowNs } from '@/services/clock.web';
import { openSampleMicrophone } from '@/services/sample/sample-player';
import type { MicrophoneListener, OpenMicrophone } from '@/types/capture';

import { createResampler } from './resampler';

/** Each of these would gate or delay a distant voice. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
/** Blocks are 10 ms long, so a page that is busy for seconds loses none. */
const BUFFERED_BLOCKS = 500;
/** A block stamped further than this from the present is on some other clock. */
const MAX_AHEAD_NS = 0.5 * NS_PER_S;
const MAX_AGE_NS = 10 * NS_PER_S;

export const getMicrophonePermission = () => getPermission('microphone');
export const requestMicrophonePermission = () => requestPermission('microphone');

async function openTrack() {
  if (!canReadTracks()) throw new Error('This browser cannot time a microphone. Use Chrome.');
  try {
    return (await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED })).getAudioTracks()[0];
  } catch (cause) {
    const reason = isRefusal(cause) ? 'is not allowed for this site' : 'is missing or in use';
    throw new Error(`The microphone ${reason}.`, { cause });
  }
}

function toMono(block: AudioData) {
  const mono = new Float32Array(block.numberOfFrames);
  const channel = new Float32Array(block.numberOfFrames);
  for (let planeIndex = 0; planeIndex < block.numberOfChannels; planeIndex++) {
    block.copyTo(channel, { planeIndex, format: 'f32-planar' });
    for (let at = 0; at < mono.length; at++) mono[at] += channel[at] / block.numberOfChannels;
  }
  return mono;
}

async function openDevice({ onChunk, onLost }: MicrophoneListener) {
  const track = await openTrack();
  const processor = new MediaStreamTrackProcessor({ track, maxBufferSize: BUFFERED_BLOCKS });
  const stopper = new AbortController();
  let rate = 0;
  let resample: ReturnType<typeof createResampler>;

  readTrack(track, processor, stopper.signal, (block) => {
    const timestampNs = block.timestamp * NS_PER_US;
    const ageNs = nowNs() - timestampNs;
    if (ageNs < -MAX_AHEAD_NS || ageNs > MAX_AGE_NS) {
      throw new Error("The microphone's timestamps are not on the page's clock.");
    }
    if (block.sampleRate !== rate) resample = createResampler((rate = block.sampleRate));
    const chunk = resample(toMono(block), timestampNs);
    if (chunk.samples.length > 0) onChunk(chunk);
  })
    .catch(reportError)
    .finally(() => stopper.signal.aborted || onLost());

  return { close: () => stopper.abort() };
}

export const openMicrophone: OpenMicrophone = (source, listener) =>
  source === 'sample' ? openSampleMicrophone(listener) : openDevice(listener);
