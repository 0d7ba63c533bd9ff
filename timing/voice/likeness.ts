import { measureHiss } from './hiss';
import type { SoundTrack } from './sound-track';
import { fromDb, steps } from './steps';
import { measureTexture } from './texture';
import type { Vowel } from './vowel-finder';

/**
 * A `voice` may be offered as a start even if no word is confirmed. An `unclear` sound is only
 * worth the recogniser's opinion, and `noise` is not.
 */
export type Likeness = 'voice' | 'unclear' | 'noise';

/** Rain, waves and traffic repeat this well by chance. */
const CHANCE_VOICING = 0.3;
/** No throat holds a note this steadily. */
const TONE_STEADINESS = 0.95;
/** Noise lowers a tone's steadiness and its voicing alike, so a faint tone shows in their ratio. */
const FAINT_TONE_RATIO = 0.9;
/** A swell of the background is seldom this loud, so a hoarse voice gets the benefit of doubt. */
const LOUD = fromDb(12);
/** Above a child's first formant. Birds and whistles have nothing lower. */
const MAX_CENTRE_HZ = 1250;

/** The rougher the sound, the more else it has to show: barks are rough, loud and short. */
const VOICES = [
  { voicing: 0.62, bodyMs: 100, prominence: 0 },
  { voicing: 0.5, bodyMs: 135, prominence: 0 },
  { voicing: 0.35, bodyMs: 150, prominence: LOUD },
];

/** To a recogniser a bark is much like "art", so a short, rough sound must follow an "s". */
const BARK = { shorterThan: steps(100), hissBelow: fromDb(-13) };

function isBark(track: SoundTrack, vowel: Vowel): boolean {
  return vowel.fall - vowel.rise < BARK.shorterThan && measureHiss(track, vowel) < BARK.hissBelow;
}

export function judgeLikeness(track: SoundTrack, vowel: Vowel): Likeness {
  const { voicing, steadiness, centreHz } = measureTexture(track, vowel);
  if (steadiness > TONE_STEADINESS) return 'noise';
  const isVoice = VOICES.some(
    (least) =>
      voicing >= least.voicing &&
      vowel.bodyMs >= least.bodyMs &&
      vowel.prominence >= least.prominence,
  );
  if (isVoice && steadiness < voicing * FAINT_TONE_RATIO && centreHz <= MAX_CENTRE_HZ)
    return 'voice';
  if (isBark(track, vowel)) return 'noise';
  return voicing > CHANCE_VOICING || vowel.prominence >= LOUD ? 'unclear' : 'noise';
}
