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

/** A purchase that waits for cash, a bank or a parent's approval. */
export const pendingPaymentSchema = z.object({ plan: z.enum(PLANS), since: z.iso.datetime() });

export type PendingPayment = z.infer<typeof pendingPaymentSchema>;
