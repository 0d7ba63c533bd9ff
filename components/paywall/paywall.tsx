import { useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Typography } from '@/components/ui/typography';
import palette from '@/constants/palette.json';
import { PLAN_NAMES } from '@/constants/pro';
import { billing } from '@/services/billing/billing';
import { useFreeSprintsLeft, useProPlan } from '@/store/pro-store';
import type { Plan } from '@/types/entitlement';

import { PlanOption } from './plan-option';
import { PlanSummary } from './plan-summary';
import { describeProduct } from './plan-wording';
import { ProPitch } from './pro-pitch';
import { StoreLinks } from './store-links';
import { useCheckout } from './use-checkout';

export function Paywall({ onClose }: { onClose(): void }) {
  const { storefront, warning } = billing;
  const heldPlan = useProPlan();
  const sprintsLeft = useFreeSprintsLeft();
  const {
    products = [],
    problem,
    loading,
    step,
    pending,
    showPlans,
    reload,
    buy,
    restore,
  } = useCheckout();
  const [choice, setChoice] = useState<Plan>();

  const subscribed = heldPlan === 'monthly' || heldPlan === 'yearly';
  const shopping = heldPlan !== 'lifetime';
  const waiting = step === 'waiting';
  const offers = products
    // Google Play would bill a second subscription on top of the first.
    .filter(({ plan }) => shopping && (!subscribed || plan === 'lifetime'))
    .map((product) => ({ plan: product.plan, ...describeProduct(product, storefront.name) }));
  const chosen = offers.find(({ plan }) => plan === choice) ?? offers.at(0);

  if (step === 'pending' && pending) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon="time-outline" message="Payment pending">
          <Typography role="alert" tone="soft" className="text-center">
            {PLAN_NAMES[pending.plan]} unlocks as soon as {storefront.name} confirms it. You can
            leave this screen.
          </Typography>
          <Button label="Done" className="min-w-[220px]" onPress={onClose} />
          {/* The App Store never says that a request was turned down. */}
          <Button
            label="Choose another plan"
            variant="quiet"
            className="min-w-[220px]"
            onPress={showPlans}
          />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
      {warning && <Banner {...warning} />}
      {pending && (
        <Banner
          title={`${PLAN_NAMES[pending.plan]} is awaiting payment`}
          detail="If it clears, another plan is charged as well."
        />
      )}
      {sprintsLeft === null ? <PlanSummary /> : <ProPitch sprintsLeft={sprintsLeft} />}
      {shopping && loading && (
        <ActivityIndicator aria-label="Loading prices" color={palette.ink} className="py-16" />
      )}
      {shopping && problem !== undefined && (
        <Banner title="Prices did not load" detail={problem}>
          <Button label="Try again" onPress={reload} />
        </Banner>
      )}
      {chosen && (
        <>
          <View role="radiogroup" aria-label="Plan" className="gap-2">
            {offers.map(({ plan, cost, offer }) => (
              <PlanOption
                key={plan}
                name={PLAN_NAMES[plan]}
                cost={cost}
                offer={offer}
                chosen={plan === chosen.plan}
                disabled={waiting}
                onPress={() => setChoice(plan)}
              />
            ))}
          </View>
          <Typography tone="soft">
            {chosen.terms}
            {subscribed && ` Your subscription runs on until you cancel it in ${storefront.name}.`}
          </Typography>
          {/* Not pinned: with large text it would be in reach before the price is in sight. */}
          <Button
            label={waiting ? 'Please wait…' : chosen.action}
            disabled={waiting}
            onPress={() => buy(chosen.plan)}
          />
        </>
      )}
      <Button label="Restore Purchases" variant="quiet" disabled={waiting} onPress={restore} />
      <StoreLinks subscriptionsUrl={heldPlan ? storefront.subscriptionsUrl : null} />
    </ScrollView>
  );
}
