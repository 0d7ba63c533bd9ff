import { clsx } from 'clsx';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { Typography } from '@/components/ui/typography';
import { session } from '@/store/session-store';
import { useSprintsStore } from '@/store/sprints-store';
import type { Rep } from '@/types/rep';
import { formatGap } from '@/utils/format-time';
import { standing } from '@/utils/records';

import { describeDoubts, suggestedDistance } from './doubt-wording';

function DoubtBanner({ rep }: { rep: Rep }) {
  const distance = suggestedDistance(rep);
  return (
    <Banner {...describeDoubts(rep)}>
      {distance && (
        <Chip
          label={`Change to ${distance} m`}
          onPress={() => session.correct(rep.id, { distance })}
        />
      )}
    </Banner>
  );
}

function StandingBanner({ rep }: { rep: Rep }) {
  const result = standing(
    rep,
    useSprintsStore((state) => state.sprints),
  );
  const uncounted = rep.finishMethod === 'manual' ? 'No auto finish' : 'Not counted for PBs';
  const isBest = result.kind === 'pb';
  return (
    <View
      className={clsx(
        'min-h-[44px] justify-center rounded-control px-3',
        isBest ? 'bg-good' : 'bg-raised',
      )}
    >
      <Typography variant="subheading" tone={isBest ? 'inverse' : 'ink'} className="text-center">
        {result.kind === 'gap'
          ? `${formatGap(rep.timeMs, result.bestMs)} s from PB`
          : isBest
            ? 'New PB!'
            : uncounted}
      </Typography>
    </View>
  );
}

export function Verdict({ rep }: { rep: Rep }) {
  return rep.status === 'to-check' ? <DoubtBanner rep={rep} /> : <StandingBanner rep={rep} />;
}
