import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsPro } from '@/store/pro-store';

import { PlanSummary } from './plan-summary';

/** The user's plan, and the way to the Paywall. */
export function ProStatus() {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <PlanSummary>
      <Button
        label={isPro ? 'Manage Pro' : 'Get Pro'}
        variant={isPro ? 'quiet' : 'primary'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </PlanSummary>
  );
}
