import { armTimer } from '@/store/arming';
import { mayStartSprint } from '@/store/pro-store';
import { cancelSession } from '@/store/session-store';
import { useSetupStore } from '@/store/setup-store';

import { useAppNavigation } from './use-app-navigation';

/** Ready and Next Sprint: arms the timer, unless the quota is used up or the camera has moved. */
export function useBeginSprint() {
  const navigation = useAppNavigation();
  return () => {
    if (mayStartSprint() && useSetupStore.getState().line === 'placed') return armTimer();
    cancelSession();
    if (!mayStartSprint()) navigation.navigate('Paywall');
  };
}
