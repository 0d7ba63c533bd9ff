import { z } from 'zod';

import { PLANS } from '@/constants/pro';

export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(['none', ...PLANS]),
  /** Null for lifetime, and on Android, whose store does not tell the app. */
  expiresAt: z.iso.datetime().nullable(),
  trial: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
