import { z } from 'zod';

export const usageSchema = z.object({
  /** Rises with each saved run and never falls. */
  sprintsUsed: z.int().nonnegative(),
  tutorialDone: z.boolean(),
});

export type Usage = z.infer<typeof usageSchema>;

export const DEFAULT_USAGE: Usage = { sprintsUsed: 0, tutorialDone: false };
