import { useState } from 'react';

import { AthleteField, RecentAthletes } from '@/components/setup/athlete-field';
import { CallerPicker } from '@/components/setup/caller-picker';
import { DistancePicker } from '@/components/ui/distance-picker';
import { Sheet } from '@/components/ui/sheet';
import type { Distance } from '@/constants/distances';
import { saveCorrection } from '@/store/result-store';
import { dispatch } from '@/store/session-store';
import { changeSetup, getSetup } from '@/store/setup-store';
import type { RunSetup } from '@/timing/session/attempt';
import type { Settings } from '@/types/settings';
import type { SprintDraft } from '@/types/sprint';
import { cleanAthlete } from '@/utils/athlete';

/** What was wrong for this run would be wrong for the next, so Setup follows. */
function correct(changes: Partial<RunSetup>, remembered: Partial<Settings>) {
  dispatch({ type: 'correct', changes });
  changeSetup(remembered);
}

const correctDistance = (distance: Distance) =>
  correct({ distance, startMetres: getSetup().startMetres[distance] }, { lastDistance: distance });

export function CorrectionSheet({ run, onClose }: { run: SprintDraft; onClose(): void }) {
  const [typedAthlete, setTypedAthlete] = useState(run.athlete);

  function correctAthlete(typed: string | null) {
    setTypedAthlete(typed);
    correct({ athlete: cleanAthlete(typed ?? '') }, { lastAthlete: typed });
  }

  function close() {
    saveCorrection();
    onClose();
  }

  return (
    <Sheet title="Correct this run" onClose={close}>
      <DistancePicker value={run.distance} onChange={correctDistance} />
      {run.caller && (
        <CallerPicker value={run.caller} onChange={(caller) => correct({ caller }, { caller })} />
      )}
      <AthleteField inSheet value={typedAthlete} onChange={correctAthlete} />
      <RecentAthletes value={typedAthlete} onChange={correctAthlete} />
    </Sheet>
  );
}
