import { z } from 'zod';

import { DEFAULT_COUNTDOWN_S } from '@/constants/countdown';
import { PRESET_START_METRES } from '@/constants/distances';
import type { Sensitivity } from '@/types/camera';
import { callerSchema, distanceSchema, lineXSchema, startMethodSchema } from '@/types/sprint';

export const settingsSchema = z.object({
  beep: z.boolean(),
  sensitivity: z.enum(['low', 'medium', 'high'] satisfies Sensitivity[]),
  lastDistance: distanceSchema,
  lastLineX: lineXSchema,
  lastAthlete: z.string().nullable(),
  startMethod: startMethodSchema,
  caller: callerSchema,
  countdownS: z.number().positive(),
  startMetres: z.record(distanceSchema, z.number().nonnegative()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  beep: true,
  sensitivity: 'medium',
  lastDistance: 100,
  lastLineX: 0.5,
  lastAthlete: null,
  startMethod: 'voice',
  caller: 'start',
  countdownS: DEFAULT_COUNTDOWN_S,
  startMetres: PRESET_START_METRES,
};
