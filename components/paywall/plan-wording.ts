import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { isFuture } from 'date-fns/isFuture';

import { FREE_SPRINTS, PLAN_NAMES } from '@/constants/pro';
import type { Product } from '@/types/billing';
import type { Entitlement } from '@/types/entitlement';

const PERIODS = { yearly: 'year', monthly: 'month' };

/** What a plan costs and commits the buyer to, in the words that both stores ask for. */
export function describeProduct({ plan, price, trial }: Product, storeName: string) {
  if (plan === 'lifetime') {
    return {
      cost: `${price} once`,
      action: 'Buy lifetime',
      terms: `One payment of ${price}. Nothing renews.`,
    };
  }
  const cost = `${price} a ${PERIODS[plan]}`;
  const free = trial ? `${formatDuration(trial)} free` : undefined;
  return {
    cost,
    offer: free,
    action: trial ? 'Start free trial' : 'Subscribe',
    terms:
      `${free ? `${free}, then ${cost}` : cost}. Renews automatically unless you cancel in ` +
      `${storeName} at least 24 hours before the ${trial ? 'trial or ' : ''}${PERIODS[plan]} ends.`,
  };
}

/** The plan that a Pro user holds. The store does not say whether it will renew. */
export function describeEntitlement(entitlement: Entitlement | null) {
  if (!entitlement || entitlement.plan === 'none') return '';
  const { plan, trial, expiresAt } = entitlement;
  const name = `${PLAN_NAMES[plan]} plan`;
  if (!expiresAt || !isFuture(expiresAt)) return name;
  return `${name}, ${trial ? 'free trial' : 'paid'} until ${format(expiresAt, 'd MMM yyyy')}`;
}

export const describeQuota = (sprintsLeft: number) =>
  `${FREE_SPRINTS - sprintsLeft} of ${FREE_SPRINTS} free sprints used`;
