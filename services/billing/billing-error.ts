export type BillingFailure = 'cancelled' | 'pending' | 'unreachable' | 'refused';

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
