import { addHours } from 'date-fns/addHours';
import { isBefore } from 'date-fns/isBefore';
import { max } from 'date-fns/max';

import type { Entitlement, Plan } from '@/types/entitlement';

const GRACE_DAYS = 3;
const LONGEST_PERIOD_DAYS = { monthly: 31, yearly: 366 };

// Whole 24-hour days, so that a change of clocks or of time zone takes nothing away.
const daysAfter = (date: Date | string, days: number) => addHours(date, days * 24);

export type Holding = { plan: Plan; expiresAt: Date | null; trial: boolean };

const BEST_FIRST: Plan[] = ['lifetime', 'yearly', 'monthly'];

/** What the user may do, given everything that the store has just listed as theirs. */
export function entitlementFrom(holdings: Holding[], now: Date): Entitlement {
  const [best] = BEST_FIRST.flatMap((plan) => holdings.filter((held) => held.plan === plan));
  return {
    isPro: best !== undefined,
    plan: best?.plan ?? 'none',
    expiresAt: best?.expiresAt?.toISOString() ?? null,
    trial: best?.trial ?? false,
    lastVerifiedAt: now.toISOString(),
  };
}

/** Whether the store's last answer still gives Pro. */
export function grantsPro(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro || entitlement.plan === 'none') return false;
  const { plan, expiresAt, lastVerifiedAt } = entitlement;
  if (plan === 'lifetime') return true;
  const paidUntil = expiresAt
    ? // The App Store keeps a subscriber past the expiry while it retries their card.
      max([expiresAt, lastVerifiedAt])
    : // The period that was running at the last check cannot end later than this.
      daysAfter(lastVerifiedAt, LONGEST_PERIOD_DAYS[plan]);
  return isBefore(now, daysAfter(paidUntil, GRACE_DAYS));
}
