/** Every microphone adapter resamples to this rate, which the recognisers expect too. */
export const SAMPLE_RATE = 16_000;

/** A shout that scores this much is a confirmed START. */
export const CONFIRMING_SCORE = 0.5;
