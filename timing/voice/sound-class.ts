import { range } from '@/utils/statistics';

import { fromDb, hops } from './hops';
import type { Sound } from './sound';
import { measureTexture } from './texture';
import type { Vowel } from './vowel-finder';

/**
 * A `voice` may be offered as a start even if no word is confirmed. A `doubtful` sound is only
 * worth a recogniser's opinion, and `noise` is not.
 */
export type SoundClass = 'voice' | 'doubtful' | 'noise';

/** A clap, or the edge of one of the app's own tones. */
const CLICK_MS = 45;
/** No throat holds a note this steadily. */
const TONE_STEADINESS = 0.95;
/** Noise lowers a tone's steadiness and its voicing alike, so a faint tone shows in their ratio. */
const FAINT_TONE_RATIO = 0.9;
/** Birds and whistles have nothing as low as a child's first formant. */
const PITCHED = { voicing: 0.55, maxCentreHz: 1250 };
/** Rain, waves and traffic repeat this well by chance. */
const CHANCE_VOICING = 0.45;
/** With no pitch to show, a sound must stand out and lie between wind and footsteps. */
const UNPITCHED = { prominence: fromDb(10), centreHz: [400, 900] };
/** A barked or hoarse "ar" is louder than the noise before it, as one footstep of many is not. */
const ROUGH = { centreHz: [500, 780], aboveRecent: fromDb(3) };
const RECENT_HOPS = { from: hops(1500), to: hops(50) };

const isWithin = (value: number, [low, high]: number[]) => value >= low && value <= high;

function measureRecentNoise({ loudness, periodicity }: Sound, rise: number): number {
  const unpitched = range(rise - RECENT_HOPS.from, rise - RECENT_HOPS.to).filter(
    (hop) => periodicity.at(hop) < CHANCE_VOICING,
  );
  return Math.max(...unpitched.map((hop) => loudness.at(hop)), 0);
}

export function classifySound(sound: Sound, vowel: Vowel): SoundClass {
  const { rise, peak, background } = vowel;
  const { voicing, steadiness, centreHz, spreadMs } = measureTexture(sound, vowel);
  if (steadiness > TONE_STEADINESS || spreadMs < CLICK_MS) return 'noise';
  const standsOut = peak >= background * UNPITCHED.prominence;
  if (voicing < CHANCE_VOICING && !(standsOut && isWithin(centreHz, UNPITCHED.centreHz))) {
    return 'noise';
  }
  if (steadiness > voicing * FAINT_TONE_RATIO) return 'doubtful';
  if (voicing >= PITCHED.voicing) return centreHz <= PITCHED.maxCentreHz ? 'voice' : 'doubtful';
  const recent = measureRecentNoise(sound, rise);
  const isRoughVoice = isWithin(centreHz, ROUGH.centreHz) && peak >= recent * ROUGH.aboveRecent;
  return isRoughVoice ? 'voice' : 'doubtful';
}
