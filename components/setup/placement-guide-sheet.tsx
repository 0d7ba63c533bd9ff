import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';

import { Sheet } from '@/components/ui/sheet';
import { Typography } from '@/components/ui/typography';
import type { Distance } from '@/constants/distances';
import palette from '@/constants/palette.json';

const STEPS = [
  'Stand the phone level with the finish line and square to your lane.',
  'Keep it upright and steady, 3 to 5 m from the lane, with the whole runner in view.',
  'Drag the red line onto the finish line where it crosses your lane.',
];

const STARTS: Record<Distance, string> = {
  50: 'is 50 m back up the straight.',
  60: 'is 60 m back up the straight.',
  100: 'is at the far end of the straight.',
  200: 'is diagonally across the track, where the back straight ends.',
  400: 'is at the finish line in lane 1, and further round the bend in the other lanes.',
};

const LABEL = { fill: palette.ink, fontSize: 12, fontFamily: 'PlusJakartaSans_600SemiBold' };

function TrackFromAbove() {
  return (
    <Svg width="100%" height={160} viewBox="0 0 280 160">
      <Rect y={22} width={280} height={44} rx={4} fill={palette.hairline} />
      <Path d="M180 128 L128 22 H232 Z" fill={palette['accent-light']} opacity={0.3} />
      <Line x1={180} y1={22} x2={180} y2={66} stroke={palette.danger} strokeWidth={4} />
      <Line x1={180} y1={70} x2={180} y2={124} stroke={palette.ink} strokeDasharray="4 4" />
      <Circle cx={44} cy={44} r={8} fill={palette.ink} />
      <Path
        d="M60 44 H112 M103 36 L112 44 L103 52"
        stroke={palette.ink}
        strokeWidth={2}
        fill="none"
      />
      <Rect
        x={170}
        y={126}
        width={20}
        height={32}
        rx={4}
        fill={palette.accent}
        stroke={palette.ink}
        strokeWidth={2}
      />
      <Text {...LABEL} x={44} y={14} textAnchor="middle">
        Runner
      </Text>
      <Text {...LABEL} x={180} y={14} textAnchor="middle">
        Finish line
      </Text>
      <Text {...LABEL} x={208} y={102}>
        3 to 5 m
      </Text>
      <Text {...LABEL} x={162} y={146} textAnchor="end">
        Phone
      </Text>
    </Svg>
  );
}

export function PlacementGuideSheet({
  distance,
  onClose,
}: {
  distance: Distance;
  onClose(): void;
}) {
  return (
    <Sheet title="Where to stand the phone" onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label="From above: the phone faces the lane, in line with the finish line"
      >
        <TrackFromAbove />
      </View>
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Typography variant="label" tone="soft">
            {index + 1}
          </Typography>
          <Typography className="flex-1">{step}</Typography>
        </View>
      ))}
      <Typography variant="label">
        The {distance} m start {STARTS[distance]}
      </Typography>
    </Sheet>
  );
}
