import { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import palette from '@/constants/palette.json';

export const DRAWING_BOX = '0 0 280 200';

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const LABEL = { fill: palette.ink, fontSize: 13, fontFamily: 'PlusJakartaSans_600SemiBold' };

const POSES = {
  standing: { head: [0, -46], body: 'M0-32V4L-9 46M0 4 9 46M-14 0 0-28 14 0' },
  set: { head: [28, -16], body: 'M16-8-14 2 6 20-4 46M-14 2-22 26-42 44M14-6 24 18 24 46' },
  sprinting: {
    head: [14, -44],
    body: 'M8-30-4 4 22 12 16 38M-4 4-18 26-42 32M6-26 20-10 36-20M6-26-16-22-26-6',
  },
};

function Runner({ pose, x, y }: { pose: keyof typeof POSES; x: number; y: number }) {
  const { head, body } = POSES[pose];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cx={head[0]} cy={head[1]} r={9} fill={palette.ink} />
      <Path d={body} stroke={palette.ink} strokeWidth={8} {...STROKE} />
    </G>
  );
}

function Phone({ x = 90 }: { x?: number }) {
  return (
    <Rect
      x={x}
      y={8}
      width={100}
      height={184}
      rx={14}
      fill={palette.canvas}
      stroke={palette['ink-soft']}
      strokeWidth={3}
    />
  );
}

function FinishLine({ x, from, to }: { x: number; from: number; to: number }) {
  return <Line x1={x} x2={x} y1={from} y2={to} stroke={palette.danger} strokeWidth={4} />;
}

function Ground() {
  return <Path d="M20 166H260" stroke={palette['ink-soft']} strokeWidth={2} {...STROKE} />;
}

/** The track from above, with the phone beside the finish. */
export function PlacePhoneDrawing() {
  return (
    <>
      <Rect x={10} y={16} width={260} height={84} rx={8} fill={palette.hairline} />
      <Path d="M10 44H270M10 72H270" stroke={palette['ink-soft']} />
      <Path d="M190 150 140 16H240Z" fill={palette['accent-light']} opacity={0.3} />
      <FinishLine x={190} from={16} to={100} />
      <Path d="M40 58H112M102 50 112 58 102 66" stroke={palette.ink} strokeWidth={4} {...STROKE} />
      <Rect
        x={177}
        y={146}
        width={26}
        height={44}
        rx={6}
        fill={palette.canvas}
        stroke={palette.ink}
        strokeWidth={3}
      />
      <Text {...LABEL} x={190} y={11} textAnchor="middle">
        Finish line
      </Text>
      <Text {...LABEL} x={210} y={130}>
        3 to 5 m
      </Text>
    </>
  );
}

export function DragLineDrawing() {
  return (
    <>
      <Phone />
      <Rect x={98} y={96} width={84} height={84} rx={6} fill={palette.hairline} />
      <Path d="M98 116H182M98 144H182" stroke={palette['ink-soft']} />
      <FinishLine x={140} from={20} to={180} />
      <Circle cx={140} cy={130} r={17} fill={palette.danger} stroke={palette.ink} strokeWidth={2} />
      <Path
        d="M136 125 131 130 136 135M144 125 149 130 144 135M72 130H44L54 120M44 130 54 140M208 130H236L226 120M236 130 226 140"
        stroke={palette.ink}
        strokeWidth={3}
        {...STROKE}
      />
    </>
  );
}

export function ReadyDrawing() {
  return (
    <>
      <Phone x={150} />
      <Rect x={160} y={22} width={80} height={116} rx={6} fill={palette.hairline} />
      <FinishLine x={200} from={22} to={138} />
      <Rect x={160} y={148} width={80} height={30} rx={6} fill={palette.accent} />
      <Path
        d="M191 163 198 170 210 156M56 120H22L32 110M22 120 32 130"
        stroke={palette.ink}
        strokeWidth={3}
        {...STROKE}
      />
      <Runner pose="standing" x={96} y={130} />
    </>
  );
}

export function SayStartDrawing() {
  return (
    <>
      <Ground />
      <Runner pose="set" x={86} y={115} />
      <Path
        d="M150 94V104M168 84V114M186 70V128M204 82V116M222 76V122M240 93V105"
        stroke={palette.good}
        strokeWidth={9}
        {...STROKE}
      />
    </>
  );
}

export function SprintThroughDrawing() {
  return (
    <>
      <Ground />
      <Path
        d="M40 92H92M28 112H80M48 132H84"
        stroke={palette['accent-light']}
        strokeWidth={4}
        {...STROKE}
      />
      <Runner pose="sprinting" x={150} y={116} />
      <FinishLine x={163} from={24} to={166} />
    </>
  );
}

export function PermissionsDrawing() {
  return (
    <G stroke={palette.ink} strokeWidth={5} {...STROKE}>
      <Path d="M44 76H62L70 64H100L108 76H126Q134 76 134 84V128Q134 136 126 136H44Q36 136 36 128V84Q36 76 44 76Z" />
      <Circle cx={85} cy={104} r={17} stroke={palette['accent-light']} />
      <Rect x={192} y={56} width={30} height={56} rx={15} stroke={palette.good} />
      <Path d="M179 96A28 28 0 0 0 235 96M207 124V142M193 142H221" />
    </G>
  );
}
