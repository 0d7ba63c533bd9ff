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
/**
 * Whether it sounds like START at all. After "Let's" even a bark gets a tenth for "start", so that
 * opinion must be strong or have support: 0.9 needs 0.00015 unprompted, and 0.3 needs 0.012.
 */
const LIKENESS = { promptedPower: 4, least: 1e-4 };
/** Whether it is rather "stop", which passes that test too. The prompt leans towards "start". */
const AGAINST_STOP = { promptedWeight: 0.35, leastLogOdds: 0.5 };
/** Odds against a smaller chance than this are the model's noise. */
const LEAST_STOP = 0.0005;

function weigh(logits: Float32Array) {
  const odds = Float64Array.from(logits, Math.exp);
  // The model likes to say nothing of a lone word.
  odds[END] = 0;
  const all = odds.reduce((sum, value) => sum + value);
  const [start, stop] = [START, STOP].map(
    (ids) => ids.reduce((sum, id) => sum + odds[id], 0) / all,
  );
  return { start, logOdds: Math.log(start / (stop + LEAST_STOP)) };
}

/** `logits` has a row for each token of `PROMPT`. */
export function scoreStart(logits: Float32Array): number {
  const vocabulary = logits.length / PROMPT.length;
  const unprompted = weigh(logits.subarray(0, vocabulary));
  const prompted = weigh(logits.subarray(-vocabulary));
  const likeness = unprompted.start * prompted.start ** LIKENESS.promptedPower;
  const { promptedWeight, leastLogOdds } = AGAINST_STOP;
  const logOdds = (1 - promptedWeight) * unprompted.logOdds + promptedWeight * prompted.logOdds;
  const margin = Math.min(Math.log(likeness / LIKENESS.least) / 3, logOdds - leastLogOdds);
  return 1 / (1 + Math.exp(-margin));
}
