import { z } from 'zod';

import { MAX_START_METRES } from '@/constants/distances';

/** What people type for a distance: "137", " 112,5 " or "50 m". */
export const typedMetresSchema = z
  .string()
  .regex(/^\s*\d+([.,]\d*)?\s*m?\s*$/i)
  .transform((typed) => parseFloat(typed.replace(',', '.')))
  .pipe(z.number().max(MAX_START_METRES));
