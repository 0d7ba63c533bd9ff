import { NS_PER_MS } from '@/constants/time';

import { cutClip, TRAIL_HOPS } from './clip';
import { cancelEcho, isEchoOf, NEAR_ECHO_HOPS } from './echo';
import type { HopClock } from './hop-clock';
import { fromDb, HOP_MS, hops, toDb } from './hops';
import { measureBackground, type Sound } from './sound';
import { classifySound } from './sound-class';
import { findVowelEnd } from './vowel-end';
import { describeVowel, type Vowel } from './vowel-finder';

/** A sound that may have been START. */
export type Candidate = {
  startNs: number;
  endNs: number;
  snrDb: number;
  vowelMs: number;
  /** By the sound alone, `endNs` may be over 60 ms off. */
  isUnsure: boolean;
  isVoice: boolean;
  /** Other words led up to it and went on after it. */
  isMidSentence: boolean;
  clip: Float32Array;
};

/** The final t does not carry, so the word is taken to end where it does on average. */
const VOWEL_TO_WORD_END_NS = 160 * NS_PER_MS;
/** A far stand sends the whole word back this late, and a sentence has had a stressed word since. */
const MEMORY_HOPS = hops(1200);
/** No one says a second word this soon and this much more quietly. */
const REVERBERATION = { hops: hops(300), below: fromDb(-4) };
/** What is left of a vowel that was itself the echo. */
const CANCELLED = fromDb(-6);
/** The words of a sentence follow each other this closely, and are about as loud. */
const SENTENCE = { before: hops(550), after: hops(430), share: fromDb(-12.5) };
const ATTACK_HOPS = hops(60);
const NEW_SYLLABLE = fromDb(6);
/** Quieter talk in the background never comes this close to the word. */
const SAME_TALKER = fromDb(-5.5);
/** A short vowel this faint just before a louder one is the onset of its word, as in "estart". */
const ONSET = { maxMs: 135, hops: hops(200), above: fromDb(10) };

const peakPower = ({ power }: Sound, { rise, fall }: Vowel) => power.max(rise, fall);

function leadsIntoTalk(sound: Sound, vowel: Vowel): boolean {
  const least = peakPower(sound, vowel) * SENTENCE.share;
  let pause = Infinity;
  return sound.loudness.slice(vowel.fall, vowel.fall + SENTENCE.after).some((value) => {
    pause = Math.min(pause, value);
    return value > least && value > pause * NEW_SYLLABLE;
  });
}

function isOnset({ loudness }: Sound, { fall, peak, bodyMs }: Vowel): boolean {
  return bodyMs <= ONSET.maxMs && loudness.max(fall, fall + ONSET.hops) > peak * ONSET.above;
}

/** Once its echo is gone, a vowel may turn out to lie earlier, or to have been only that echo. */
function findDirectVowel({ loudness }: Sound, found: Vowel, previous: Vowel | null): Vowel | null {
  const earliest = Math.max(found.rise - NEAR_ECHO_HOPS, previous?.fall ?? 0);
  const stretch = loudness.slice(earliest, found.fall);
  const peak = Math.max(...stretch);
  if (peak < found.peak * CANCELLED) return null;
  return describeVowel(loudness, earliest + stretch.indexOf(peak), found.background, earliest);
}

/** Judges each vowel of one spell of listening in the light of those before it. */
export class CandidateJudge {
  private previous: Vowel | null = null;
  private voices: Vowel[] = [];
  private readonly sound: Sound;
  private readonly clock: HopClock;

  constructor(sound: Sound, clock: HopClock) {
    this.sound = sound;
    this.clock = clock;
  }

  /** When enough will have been heard to judge a vowel, unless it turns out to go on. */
  findReadyHop(vowel: Vowel): number {
    const wait = this.followsTalk(vowel) ? SENTENCE.after : TRAIL_HOPS;
    return findVowelEnd(this.sound, vowel).end + wait;
  }

  /** Call for each vowel in turn, once the rest of its word has been heard. */
  judge(found: Vowel): Candidate | null {
    const { clock, previous } = this;
    this.previous = found;
    this.voices = this.voices.filter((voice) => found.rise - voice.rise < MEMORY_HOPS);
    const soundClass = classifySound(this.sound, found);
    if (soundClass === 'noise' || isOnset(this.sound, found) || this.isEcho(found)) return null;

    const sound = cancelEcho(this.sound, found);
    const direct = sound === this.sound ? found : findDirectVowel(sound, found, previous);
    if (!direct) return null;
    const { end, isUnsure } = findVowelEnd(sound, direct);
    const vowel = { ...direct, fall: Math.ceil(end) };
    this.previous = vowel;
    const isMidSentence = this.followsTalk(vowel) && leadsIntoTalk(sound, vowel);
    const clip = cutClip(sound, vowel, this.voices.at(-1) ?? null);
    if (soundClass === 'voice') this.voices.push(vowel);
    return {
      startNs: clock.timeNs(vowel.rise),
      endNs: clock.timeNs(end) + VOWEL_TO_WORD_END_NS,
      snrDb: toDb(peakPower(sound, vowel) / measureBackground(this.sound.power)),
      vowelMs: (end - vowel.rise) * HOP_MS,
      isUnsure,
      isVoice: soundClass === 'voice',
      isMidSentence,
      clip,
    };
  }

  private isEcho(vowel: Vowel): boolean {
    return this.voices.some(
      (voice) =>
        (vowel.fall - voice.fall < REVERBERATION.hops &&
          vowel.peak < voice.peak * REVERBERATION.below) ||
        isEchoOf(this.sound, vowel, voice),
    );
  }

  private followsTalk(vowel: Vowel): boolean {
    const { sound, voices } = this;
    const power = peakPower(sound, vowel);
    const justBefore = sound.loudness.max(vowel.rise - SENTENCE.before, vowel.rise - ATTACK_HOPS);
    return (
      justBefore > power * SENTENCE.share &&
      voices.some(
        (voice) =>
          vowel.rise - voice.rise < MEMORY_HOPS && peakPower(sound, voice) > power * SAME_TALKER,
      )
    );
  }
}
