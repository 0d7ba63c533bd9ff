import { SAMPLE_RATE } from '@/constants/audio';
import { NS_PER_MS, NS_PER_S } from '@/constants/time';
import type { AudioChunk, Shout } from '@/types/audio';
import { clamp } from '@/utils/statistics';

import { cutClip, TRAIL_STEPS } from './clip';
import { judgeLikeness } from './likeness';
import { OwnTones } from './own-tones';
import { SoundTrack } from './sound-track';
import { fromDb, SAMPLES_PER_STEP, steps, toDb } from './steps';
import { type Vowel, VowelFinder } from './vowel-finder';

/** A sound that may have been START. */
export type Candidate = {
  sound: Omit<Shout, 'score' | 'voiceprint'>;
  isVoice: boolean;
  clip: Float32Array;
};

type ListenerEvents = { onCandidate(candidate: Candidate): void; onLevel(level: number): void };

/** The final t does not carry, so the word is taken to end where it does on average. */
const FALL_TO_WORD_END_NS = 155 * NS_PER_MS;
/** No one says a second word this soon and this much more quietly. */
const ECHO = { withinNs: 300 * NS_PER_MS, below: fromDb(-4) };
const LEVEL_STEPS = steps(100);
/** The level runs from the background's own flutter to a clear shout. */
const LEVEL_DB = { from: 3, to: 30 };
const NS_PER_SAMPLE = NS_PER_S / SAMPLE_RATE;
const CLOSING_SILENCE = new Float32Array((TRAIL_STEPS + steps(150)) * SAMPLES_PER_STEP);

/** Turns one unbroken spell of listening into timed candidates. */
export class Listener {
  readonly ownTones = new OwnTones();
  private readonly track = new SoundTrack();
  private readonly finder = new VowelFinder(this.track.loudness);
  private readonly step = new Float32Array(SAMPLES_PER_STEP);
  private readonly events: ListenerEvents;
  /** The silence that closes the last word is not the background. */
  private isClosing = false;
  private filled = 0;
  private heardUntilNs = 0;
  private background = Infinity;
  private previous: Vowel | null = null;
  private lastVoice = { peak: 0, endNs: -Infinity };

  constructor(events: ListenerEvents) {
    this.events = events;
  }

  hear({ timestampNs, samples }: AudioChunk): void {
    for (let used = 0; used < samples.length;) {
      const part = samples.subarray(used, used + SAMPLES_PER_STEP - this.filled);
      this.step.set(part, this.filled);
      used += part.length;
      this.filled = (this.filled + part.length) % SAMPLES_PER_STEP;
      if (this.filled === 0) this.addStep(timestampNs + (used - SAMPLES_PER_STEP) * NS_PER_SAMPLE);
    }
    this.heardUntilNs = timestampNs + samples.length * NS_PER_SAMPLE;
  }

  close(): void {
    this.updateLevel();
    this.isClosing = true;
    this.hear({ timestampNs: this.heardUntilNs, samples: CLOSING_SILENCE });
  }

  private addStep(timestampNs: number): void {
    const { loudness } = this.track;
    this.ownTones.removeFrom(this.step, timestampNs);
    this.track.addStep(this.step, timestampNs);
    if (loudness.length % LEVEL_STEPS === 0) this.updateLevel();

    // Looking this far behind means that a vowel is found with all of its word already heard.
    const behind = loudness.length - TRAIL_STEPS;
    const vowel = behind >= 0 ? this.finder.examine(behind, this.background) : null;
    if (!vowel) return;
    this.consider(vowel);
    this.previous = vowel;
  }

  private updateLevel(): void {
    const { loudness } = this.track;
    if (loudness.length === 0 || this.isClosing) return;
    this.background = this.track.measureBackground();
    const loudest = Math.max(...loudness.slice(loudness.length - LEVEL_STEPS, loudness.length));
    const level = (toDb(loudest / this.background) - LEVEL_DB.from) / (LEVEL_DB.to - LEVEL_DB.from);
    this.events.onLevel(clamp(level, 0, 1));
  }

  private consider(vowel: Vowel): void {
    const { track, lastVoice } = this;
    const endNs = track.timeNs(vowel.fall) + FALL_TO_WORD_END_NS;
    if (endNs - lastVoice.endNs < ECHO.withinNs && vowel.peak < lastVoice.peak * ECHO.below) return;
    const likeness = judgeLikeness(track, vowel);
    if (likeness === 'noise') return;
    if (likeness === 'voice') this.lastVoice = { peak: vowel.peak, endNs };
    this.events.onCandidate({
      sound: {
        startNs: track.timeNs(vowel.rise),
        endNs,
        unclear: false,
        snrDb: toDb(vowel.prominence),
      },
      isVoice: likeness === 'voice',
      clip: cutClip(track, vowel, this.previous),
    });
  }
}
