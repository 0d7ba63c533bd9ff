import { fromDb, hops, toDb } from './hops';
import type { Sound } from './sound';
import { peakPower, type Vowel } from './vowel-finder';

/** The words of a sentence follow each other this closely. */
const GAP_HOPS = { before: hops(550), after: hops(460) };
/** The vowel's own rise and tail are no other words. */
const OWN_HOPS = { before: hops(60), after: hops(80) };
const SYLLABLE = { rise: fromDb(6), periodicity: 0.5 };
/**
 * Levels against the word itself. The same talker's other words are about as loud on the whole,
 * whereas talk in the background is not.
 */
const LEAST_DB = { before: -9, after: -12.5, overall: -7.3 };

/** The mean level of the sound just before a vowel and of the loudest recent voice. */
function measureBefore(sound: Sound, vowel: Vowel, voices: Vowel[]): number {
  const nearest = sound.loudness.max(vowel.rise - GAP_HOPS.before, vowel.rise - OWN_HOPS.before);
  const loudest = Math.max(0, ...voices.map((voice) => peakPower(sound, voice)));
  return toDb(Math.sqrt(nearest * loudest) / peakPower(sound, vowel));
}

function measureAfter(sound: Sound, vowel: Vowel): number {
  let [pause, next] = [Infinity, 0];
  for (let hop = vowel.fall + OWN_HOPS.after; hop < vowel.fall + GAP_HOPS.after; hop++) {
    const value = sound.loudness.at(hop);
    pause = Math.min(pause, value);
    const isSyllable =
      value > pause * SYLLABLE.rise && sound.periodicity.at(hop) > SYLLABLE.periodicity;
    if (isSyllable) next = Math.max(next, value);
  }
  return toDb(next / peakPower(sound, vowel));
}

/** How long after a vowel it takes to know that no sentence goes on. A lone word need not wait. */
export function findSentenceWait(sound: Sound, vowel: Vowel, recentVoices: Vowel[]): number {
  return measureBefore(sound, vowel, recentVoices) > LEAST_DB.before ? GAP_HOPS.after : 0;
}

/** Whether other words led up to a vowel and went on after it. */
export function isMidSentence(sound: Sound, vowel: Vowel, recentVoices: Vowel[]): boolean {
  const [before, after] = [measureBefore(sound, vowel, recentVoices), measureAfter(sound, vowel)];
  const overall = (2 * before + after) / 3;
  return before > LEAST_DB.before && after > LEAST_DB.after && overall > LEAST_DB.overall;
}
