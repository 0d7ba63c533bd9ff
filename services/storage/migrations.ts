import { z } from 'zod';

import { DEFAULT_COUNTDOWN_S } from '@/constants/countdown';
import { repSchema } from '@/types/rep';
import { settingsSchema } from '@/types/settings';

const runOfFormat1 = z.object({ sprint: z.looseObject({}), ordinal: z.int() });

function repFromFormat1(data: unknown) {
  const { sprint, ordinal } = runOfFormat1.parse(data);
  const added = { status: 'saved', doubts: [], evidence: null, sample: false };
  return { ...sprint, ...added, finishAdjusted: false, ordinal };
}

function settingsFromFormat1(data: unknown) {
  const settings = z.looseObject({}).parse(data);
  // Format 1 stored its default countdown for everyone, also for those who never used one.
  const neverChosen =
    settings.startMethod === 'voice' && settings.countdownS === DEFAULT_COUNTDOWN_S;
  return { ...settings, announce: true, ...(neverChosen && { countdownS: null }) };
}

const FROM_FORMAT_1 = new Map<z.ZodType, (data: unknown) => unknown>([
  [repSchema, repFromFormat1],
  [settingsSchema, settingsFromFormat1],
]);

/** Brings the data of a record of any earlier format to the shape that `schema` has today. */
export function migrate(data: unknown, version: number, schema: z.ZodType) {
  const convert = version === 1 && FROM_FORMAT_1.get(schema);
  return convert ? convert(data) : data;
}
