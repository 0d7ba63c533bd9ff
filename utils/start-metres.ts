import { z } from 'zod';

import { MAX_START_METRES } from '@/constants/distances';

/** "1,000" and "1.000" are one metre in some countries and a thousand in others. */
const MAY_BE_THOUSANDS = /^\s*[1-9]\d{0,2}[.,]\d{3}(?!\d)/;

/** Sound covers a tenth of a metre in 0.3 ms, so nothing finer is kept or shown. */
export const roundMetres = (metres: number) => Math.round(metres * 10) / 10;

/** What people type for a distance: "137", " 112,5 " or "50 m". */
export const typedMetresSchema = z
  .string()
  .regex(/^\s*\d+([.,]\d*)?\s*m?\s*$/i)
  .refine((typed) => !MAY_BE_THOUSANDS.test(typed))
  .transform((typed) => roundMetres(parseFloat(typed.replace(',', '.'))))
  .pipe(z.number().max(MAX_START_METRES));
