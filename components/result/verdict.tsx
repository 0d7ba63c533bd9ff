import { clsx } from 'clsx';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Typography } from '@/components/ui/typography';
import { useSprintsStore } from '@/store/sprints-store';
import type { Doubt } from '@/timing/session/outcome';
import type { SprintDraft } from '@/types/sprint';
import { formatGap } from '@/utils/format-time';
import { standing } from '@/utils/records';

const DOUBTS: Record<Doubt, { title: string; detail: string }> = {
  'start-unconfirmed': {
    title: 'START was not confirmed',
    detail: 'This is timed from a shout that fits the distance.',
  },
  'too-fast': {
    title: 'Too fast for this distance',
    detail: 'Check the distance, and who is in the photo.',
  },
  'several-starts': {
    title: 'START was heard more than once',
    detail: 'Check that this is the one you ran on.',
  },
  'several-crossings': {
    title: 'The line was crossed more than once',
    detail: 'Check that this is your finish.',
  },
  'camera-moved': {
    title: 'The camera moved',
    detail: 'Check that the red line is still on the finish.',
  },
};

export function DoubtBanner({ doubts }: { doubts: Doubt[] }) {
  const [first, ...others] = doubts.map((doubt) => DOUBTS[doubt]);
  return (
    <Banner
      title={first.title}
      detail={[first.detail, ...others.map(({ title }) => `${title}.`)].join(' ')}
    />
  );
}

export function StandingBanner({ run }: { run: SprintDraft }) {
  const result = standing(
    run,
    useSprintsStore((state) => state.sprints),
  );
  const uncounted = run.finishMethod === 'manual' ? 'No auto finish' : 'Not counted for PBs';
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
          ? `${formatGap(run.timeMs, result.bestMs)} s from PB`
          : isBest
            ? 'New PB!'
            : uncounted}
      </Typography>
    </View>
  );
}
