/** Every microphone adapter resamples to this rate, which the recognisers expect too. */
export const SAMPLE_RATE = 16_000;
