import { z } from 'zod';

import { PRESET_START_METRES } from '@/constants/distances';
import type { Sensitivity } from '@/types/camera';
import { callerSchema, distanceSchema, lineXSchema, startMethodSchema } from '@/types/sprint';

export const settingsSchema = z.object({
  beep: z.boolean(),
  /** Whether a finish sounds a tone and its time is spoken. */
  announce: z.boolean(),
  sensitivity: z.enum(['low', 'medium', 'high'] satisfies Sensitivity[]),
  lastDistance: distanceSchema,
  lastLineX: lineXSchema,
  lastAthlete: z.string().nullable(),
  startMethod: startMethodSchema,
  caller: callerSchema,
  /** Null for as long as the walk to the start takes. */
  countdownS: z.number().positive().nullable(),
  startMetres: z.record(distanceSchema, z.number().nonnegative()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  beep: true,
  announce: true,
  sensitivity: 'medium',
  lastDistance: 100,
  lastLineX: 0.5,
  lastAthlete: null,
  startMethod: 'voice',
  caller: 'start',
  countdownS: null,
  startMetres: PRESET_START_METRES,
};
