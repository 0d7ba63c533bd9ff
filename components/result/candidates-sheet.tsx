import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Typography } from '@/components/ui/typography';
import { saveCorrection } from '@/store/result-store';
import { dispatch } from '@/store/session-store';
import type { Attempt } from '@/timing/session/attempt';
import type { Outcome } from '@/timing/session/outcome';
import { isSamePairing, type Timing } from '@/timing/session/timing';
import { formatSeconds } from '@/utils/format-time';

import { CrossingPhoto } from './crossing-photo';

type CandidatesSheetProps = { attempt: Attempt; outcome: Outcome; onClose(): void };

export function CandidatesSheet({
  attempt: { cues, setup },
  outcome,
  onClose,
}: CandidatesSheetProps) {
  const crossings = [...new Set(outcome.candidates.map(({ crossing }) => crossing))];
  const describeCue = (cue: Timing['cue']) =>
    cue.kind === 'burst'
      ? 'From an unconfirmed shout'
      : cue.kind === 'word' &&
        `From START${cues.length > 1 ? ` ${cues.indexOf(cue) + 1} of ${cues.length}` : ''}`;
  const origin = ({ cue, crossing }: Timing) =>
    [
      describeCue(cue),
      crossings.length > 1 && `Crossing ${crossings.indexOf(crossing) + 1} of ${crossings.length}`,
    ]
      .filter(Boolean)
      .join('\n');

  function choose(pairing: Timing) {
    dispatch({ type: 'choose', pairing });
    saveCorrection();
    onClose();
  }

  return (
    <Sheet title="Which is your run?" onClose={onClose}>
      <View role="radiogroup" aria-label="Possible times" className="gap-2">
        {outcome.candidates.map((candidate) => {
          const shown = isSamePairing(candidate, outcome);
          return (
            <Pressable
              key={`${candidate.startNs} ${candidate.finishNs}`}
              role="radio"
              aria-checked={shown}
              onPress={() => choose(candidate)}
              className={clsx(
                'flex-row items-center gap-3 rounded-card border bg-raised p-2',
                shown ? 'border-ink' : 'border-raised',
              )}
            >
              {candidate.crossing && (
                <View className="h-[144px] w-[81px]">
                  <CrossingPhoto crossing={candidate.crossing} lineX={setup.lineX} />
                </View>
              )}
              <View className="flex-1">
                <Typography variant="heading" maxFontSizeMultiplier={1.5}>
                  {formatSeconds(candidate.timeMs)}
                </Typography>
                <Typography tone="soft">{origin(candidate)}</Typography>
              </View>
              <Icon name={shown ? 'radio-button-on' : 'radio-button-off'} />
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
