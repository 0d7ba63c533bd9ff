import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { PLAN_NAMES } from '@/constants/pro';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsPro, useProStore } from '@/store/pro-store';

import { PlanSummary } from './plan-summary';

/** The user's plan, and the way to the Paywall. */
export function ProStatus() {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const pending = useProStore((state) => state.pending);
  return (
    <PlanSummary>
      {pending && (
        <Typography tone="caution">{PLAN_NAMES[pending.plan]} is awaiting payment</Typography>
      )}
      <Button
        label={isPro ? 'Manage Pro' : 'Get Pro'}
        variant={isPro ? 'quiet' : 'primary'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </PlanSummary>
  );
}
