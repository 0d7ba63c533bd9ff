export const BILLING_FAILURES = ['cancelled', 'pending', 'unreachable', 'refused'] as const;

export type BillingFailure = (typeof BILLING_FAILURES)[number];

/** For a refusal, the message is the reason that the user sees. */
export class BillingError extends Error {
  name = 'BillingError';

  constructor(
    readonly failure: BillingFailure,
    reason: string = failure,
  ) {
    super(reason);
  }
}
