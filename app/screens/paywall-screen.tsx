import { useEffect, useState } from 'react';

import { Paywall } from '@/components/paywall/paywall';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { notify } from '@/store/notice-store';
import { useProPlan } from '@/store/pro-store';

export function PaywallScreen() {
  const navigation = useAppNavigation();
  const plan = useProPlan();
  const [planOnOpening] = useState(plan);

  // A purchase, a restore and a pending payment that clears all end the visit the same way.
  useEffect(() => {
    if (!plan || plan === planOnOpening) return;
    if (planOnOpening && plan === 'lifetime') {
      notify('Lifetime unlocked. Remember to cancel your subscription.', 'lasting');
    } else {
      notify('Pro unlocked');
    }
    navigation.goBack();
  }, [plan, planOnOpening, navigation]);

  return (
    <Screen title="Pro" onBack={navigation.goBack}>
      <Paywall onClose={navigation.goBack} />
    </Screen>
  );
}
