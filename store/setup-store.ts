import { create } from 'zustand';

import { PRESET_START_METRES } from '@/constants/distances';
import type { Crossing } from '@/types/camera';
import type { Settings } from '@/types/settings';

import { changeSettings, useSettingsStore } from './settings-store';

/** The sample has an athlete of its own, so that it can never become the user's PB. */
const SAMPLE_SETUP: Partial<Settings> = {
  lastDistance: 50,
  lastLineX: 0.5,
  lastAthlete: 'Sample runner',
  startMethod: 'voice',
  caller: 'start',
  startMetres: PRESET_START_METRES,
};

type SetupState = {
  /** While the sample sprint is chosen, these stand in for the user's remembered choices. */
  sample: Partial<Settings> | null;
  /** Never remembered: after a launch the phone stands somewhere new. */
  line: 'unplaced' | 'placed' | 'moved';
  placement: number;
  lineTest: 'waiting' | Crossing | null;
};

export const useSetupStore = create<SetupState>(() => ({
  sample: null,
  line: 'unplaced',
  placement: 0,
  lineTest: null,
}));

export const getSetup = (): Settings => ({
  ...useSettingsStore.getState().settings,
  ...useSetupStore.getState().sample,
});

export function useSetup(): Settings {
  const settings = useSettingsStore((state) => state.settings);
  const sample = useSetupStore((state) => state.sample);
  return { ...settings, ...sample };
}

export const useCaptureSource = () =>
  useSetupStore((state) => (state.sample ? 'sample' : 'device'));

export function changeSetup(patch: Partial<Settings>) {
  const { sample } = useSetupStore.getState();
  if (sample) useSetupStore.setState({ sample: { ...sample, ...patch } });
  else changeSettings(patch);
}

export function placeLine(lineX: number) {
  changeSetup({ lastLineX: lineX });
  useSetupStore.setState(({ placement }) => ({ line: 'placed', placement: placement + 1 }));
}

export function chooseSample(chosen: boolean) {
  useSetupStore.setState(({ placement }) => ({
    sample: chosen ? SAMPLE_SETUP : null,
    line: chosen ? 'placed' : 'unplaced',
    placement: placement + 1,
    lineTest: null,
  }));
}

export const setLineTest = (lineTest: SetupState['lineTest']) =>
  useSetupStore.setState({ lineTest });
