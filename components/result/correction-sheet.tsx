import { useState } from 'react';

import { AthleteField, RecentAthletes } from '@/components/setup/athlete-field';
import { CallerPicker } from '@/components/setup/caller-picker';
import { DistancePicker } from '@/components/ui/distance-picker';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Toggle } from '@/components/ui/toggle';
import { Typography } from '@/components/ui/typography';
import { useHoldScreen } from '@/hooks/use-hold-screen';
import { session } from '@/store/session-store';
import type { Correction, Rep } from '@/types/rep';

/** Each change is stored as it is made, so closing the sheet or the app loses nothing. */
export function CorrectionSheet({ rep, onClose }: { rep: Rep; onClose(): void }) {
  const [typedAthlete, setTypedAthlete] = useState(rep.athlete);
  const correct = (changes: Correction) => session.correct(rep.id, changes);
  useHoldScreen();

  function correctAthlete(athlete: string | null) {
    setTypedAthlete(athlete);
    correct({ athlete });
  }

  return (
    <Sheet title="Correct this run" onClose={onClose}>
      <DistancePicker value={rep.distance} onChange={(distance) => correct({ distance })} />
      {rep.caller && <CallerPicker value={rep.caller} onChange={(caller) => correct({ caller })} />}
      <AthleteField inSheet value={typedAthlete} onChange={correctAthlete} />
      <RecentAthletes value={typedAthlete} onChange={correctAthlete} />
      {rep.finishMethod === 'auto' && (
        <Pressable
          role="switch"
          aria-checked={rep.countsForRecords}
          onPress={() => correct({ countsForRecords: !rep.countsForRecords })}
          className="min-h-[44px] flex-row items-center gap-3"
        >
          <Typography variant="label" className="flex-1">
            Count this run for PBs and averages
          </Typography>
          <Toggle on={rep.countsForRecords} />
        </Pressable>
      )}
    </Sheet>
  );
}
