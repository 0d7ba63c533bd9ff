/** Token ids of Moonshine's vocabulary, which is Llama's. */
const BEGIN = 1;
const END = 2;
const LETS = [2803, 29915, 29879];
/** Each with and without a capital and a space before it. */
const START = [7370, 1369, 4763, 2962];
const STOP = [22303, 5040, 16329, 9847];

/**
 * One pass over this gives two opinions of the word: as the first of a transcript, and after
 * "Let's". The first is often spent on "It" or "Oh" in noise, whereas the second must be a verb.
 */
export const PROMPT = [BEGIN, ...LETS];
const PROMPTED_WEIGHT = 0.35;
/** Stands for every rival but "stop", the only word that is often given much of START's share. */
const OTHER_RIVALS = 0.002;
const MIN_LOG_ODDS = 0.2;
/** After "Let's" even a bird gets some "start", so the unprompted opinion must not rule it out. */
const MIN_UNPROMPTED = 0.001;

function weigh(logits: Float32Array) {
  const odds = Float64Array.from(logits, Math.exp);
  // The model likes to say nothing of a lone word.
  odds[END] = 0;
  const all = odds.reduce((sum, value) => sum + value);
  const [start, stop] = [START, STOP].map(
    (ids) => ids.reduce((sum, id) => sum + odds[id], 0) / all,
  );
  return { start, logOdds: Math.log(start / (stop + OTHER_RIVALS)) };
}

/** `logits` has a row for each token of `PROMPT`. */
export function saysStart(logits: Float32Array): boolean {
  const vocabulary = logits.length / PROMPT.length;
  const unprompted = weigh(logits.subarray(0, vocabulary));
  const prompted = weigh(logits.subarray(-vocabulary));
  const logOdds = (1 - PROMPTED_WEIGHT) * unprompted.logOdds + PROMPTED_WEIGHT * prompted.logOdds;
  return unprompted.start >= MIN_UNPROMPTED && logOdds >= MIN_LOG_ODDS;
}
