import { decodeAudio } from '@/scripts/media/decode-audio';
import { createNodeRecogniser } from '@/scripts/media/node-recogniser';
import { listen } from '@/timing/voice/testing/listen';
import { mix, noise, scaled, vowel } from '@/timing/voice/testing/sounds';

async function main() {
  const decoded = [];
  for await (const { samples } of decodeAudio('assets/sample/sprint-50m.mp4'))
    decoded.push(...samples);
  const plain = Float32Array.from(decoded).subarray(0, 48_000);
  const takes = {
    plain,
    faint: scaled(plain, 0.01),
    far: mix(noise(3, 0.02), [0, plain], [0.13, scaled(plain, 0.4)]),
    backwards: plain.slice().reverse(),
    vowel: mix(noise(3, 0.002), [1, vowel()]),
  };
  const { recognise: isStart } = createNodeRecogniser();
  const heard = {};
  for (const [name, samples] of Object.entries(takes)) {
    heard[name] = (await listen(samples, { isStart })).words;
  }
  console.log(JSON.stringify(heard));
}

main();
