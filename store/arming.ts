import * as Haptics from 'expo-haptics';

import { NS_PER_S } from '@/constants/time';
import { nowNs } from '@/services/clock';
import { cleanAthlete } from '@/utils/athlete';

import { useListeningStore } from './listening-store';
import { dismissNotice } from './notice-store';
import { dispatch } from './session-store';
import { getSetup, setLineTest } from './setup-store';

export function startCountdown(seconds: number) {
  dismissNotice();
  dispatch({ type: 'countdown', endsNs: nowNs() + seconds * NS_PER_S });
}

export function armTimer() {
  const chosen = getSetup();
  const setup = {
    distance: chosen.lastDistance,
    caller: chosen.caller,
    startMetres: chosen.startMetres[chosen.lastDistance],
    athlete: cleanAthlete(chosen.lastAthlete ?? ''),
    lineX: chosen.lastLineX,
  };
  if (!dispatch({ type: 'arm', setup, nowNs: nowNs(), epochMs: Date.now() })) return;
  dismissNotice();
  setLineTest(null);
  useListeningStore.setState({ fault: null });
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  if (chosen.startMethod === 'countdown') startCountdown(chosen.countdownS);
}
