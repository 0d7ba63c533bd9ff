import { useEffect, useState } from 'react';

import { billing } from '@/services/billing/billing';
import { BillingError } from '@/services/billing/billing-error';
import { notify } from '@/store/notice-store';
import { buyPlan, restorePurchases, useProStore } from '@/store/pro-store';
import type { Product } from '@/types/billing';
import type { Plan } from '@/types/entitlement';

type Catalogue = { products?: Product[]; problem?: string };

function explain(error: unknown) {
  if (error instanceof BillingError && error.failure === 'unreachable') {
    return `Could not reach ${billing.storefront.name}. Check your connection and try again.`;
  }
  return error instanceof Error ? error.message : String(error);
}

/** The Paywall's side of a visit to the store. An empty catalogue is still loading. */
export function useCheckout() {
  const [catalogue, setCatalogue] = useState<Catalogue>({});
  const [step, setStep] = useState<'choosing' | 'waiting' | 'pending'>(() =>
    useProStore.getState().pending ? 'pending' : 'choosing',
  );
  const pending = useProStore((state) => state.pending);
  const loading = !catalogue.products && catalogue.problem === undefined;

  useEffect(() => {
    if (!loading) return;
    billing.getProducts().then(
      (products) => setCatalogue({ products }),
      (error) => setCatalogue({ problem: explain(error) }),
    );
  }, [loading]);

  function visitStore(errand: () => Promise<void>) {
    setStep('waiting');
    errand().then(
      () => setStep('choosing'),
      (error) => {
        const failure = error instanceof BillingError ? error.failure : 'refused';
        setStep(failure === 'pending' ? 'pending' : 'choosing');
        if (failure === 'refused' || failure === 'unreachable') notify(explain(error), 'error');
      },
    );
  }

  return {
    ...catalogue,
    loading,
    step,
    pending,
    showPlans: () => setStep('choosing'),
    reload: () => setCatalogue({}),
    buy: (plan: Plan) => visitStore(() => buyPlan(plan)),
    restore: () =>
      visitStore(async () => {
        if (await restorePurchases()) notify('Purchases restored');
        else notify('This store account has no Pro purchase to restore.', 'error');
      }),
  };
}
