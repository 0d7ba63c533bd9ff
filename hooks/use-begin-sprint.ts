import { FREE_REPS_TO_CHECK } from '@/constants/pro';
import { notify } from '@/store/notice-store';
import { session } from '@/store/session-store';

import { useAppNavigation } from './use-app-navigation';

/** Ready and Next Sprint: arms the timer, or leads to whatever stands in the way. */
export function useBeginSprint() {
  const navigation = useAppNavigation();
  return () => {
    const outcome = session.arm();
    if (outcome === 'no-free-sprints') navigation.navigate('Paywall');
    if (outcome !== 'too-many-to-check') return;
    notify(`Save or discard one of your ${FREE_REPS_TO_CHECK} reps to check first.`, 'error');
    if (session.store.getState().state === 'idle')
      navigation.navigate('Tabs', { screen: 'History' });
  };
}
