import { Asset } from 'expo-asset';

import sampleAsset from '@/assets/sample/sprint-50m.mp4';
import { SAMPLE_RATE } from '@/constants/audio';

export const sampleUri = () => Asset.fromModule(sampleAsset).uri;

async function fetchSample() {
  const response = await fetch(sampleUri());
  if (!response.ok) throw new Error(`The sample sprint did not load (HTTP ${response.status}).`);
  return response.arrayBuffer();
}

export async function loadSampleSound(): Promise<Float32Array> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  return (await decoder.decodeAudioData(await fetchSample())).getChannelData(0);
}

/** Null when this browser cannot decode it. A `<video>` would drop frames on a busy machine. */
export async function loadSamplePictures() {
  const { BufferSource, Input, MP4, VideoSampleSink } = await import('mediabunny');
  const input = new Input({ source: new BufferSource(await fetchSample()), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  return track && (await track.canDecode()) ? new VideoSampleSink(track) : null;
}
