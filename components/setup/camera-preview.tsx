import { clsx } from 'clsx';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Badge } from '@/components/ui/badge';
import { Typography } from '@/components/ui/typography';
import palette from '@/constants/palette.json';
import { useSize } from '@/hooks/use-size';
import { CameraFeed } from '@/services/camera/camera-feed';
import { cameraBlock, captureSource, watchRequest } from '@/session/state';
import { session, useSession, useSetup } from '@/store/session-store';
import type { Frame } from '@/types/camera';
import { clamp } from '@/utils/statistics';
import type { Tilt } from '@/utils/tilt';

import { CameraNotice } from './camera-notice';
import { FinishLineControl } from './finish-line-control';
import { SetupTools, useSampleChoice } from './setup-tools';
import { SpiritLevel } from './spirit-level';
import { layOutStage } from './stage-layout';
import { useMagnifier } from './use-magnifier';

const UPRIGHT = { width: 720, height: 1280 };

function Feed({ snapshot, onSnapshot }: { snapshot: number; onSnapshot(frame: Frame): void }) {
  const setup = useSetup();
  const source = useSession(captureSource);
  const active = useSession(({ camera }) => camera.active);
  const locked = useSession(({ camera }) => camera.locked);
  const request = useSession(useShallow((state) => ({ ...watchRequest(state, setup), snapshot })));
  return (
    <CameraFeed
      {...{ source, active, request, locked }}
      onEvent={(event) =>
        event.kind === 'snapshot' ? onSnapshot(event.frame) : session.reportFrames(event)
      }
      onFault={session.reportCameraFault}
    />
  );
}

function Readings({ tilt }: { tilt: Tilt | null }) {
  const fps = useSession(({ camera: { status } }) => status && Math.round(status.fps));
  return (
    <View className="pointer-events-none absolute inset-x-[6px] top-[6px] flex-row flex-wrap items-start justify-between gap-1">
      <Badge label={`${fps} fps`} />
      {tilt && <SpiritLevel tilt={tilt} />}
    </View>
  );
}

function WaitingForFrames() {
  return (
    <View style={StyleSheet.absoluteFill} className="items-center justify-center gap-2 p-2">
      <ActivityIndicator aria-hidden color={palette['ink-soft']} />
      <Typography tone="soft" className="text-center">
        Waiting for the camera…
      </Typography>
    </View>
  );
}

/** Stays mounted while it is covered, so that one stream lasts from Setup to Result. */
export function CameraPreview({ covered, tilt }: { covered: boolean; tilt: Tilt | null }) {
  const { lastLineX } = useSetup();
  const [stage, measure] = useSize();
  const block = useSession(cameraBlock);
  const delivering = useSession(({ camera }) => camera.delivering);
  const width = useSession(({ camera }) => (camera.status ?? UPRIGHT).width);
  const height = useSession(({ camera }) => (camera.status ?? UPRIGHT).height);
  const sampleChoice = useSampleChoice();
  const magnifier = useMagnifier();
  const layout = stage && layOutStage({ width, height }, stage);
  const usable = !covered && !block && layout;

  // A line that cannot be seen against the picture cannot be placed.
  const place = (lineX: number) => delivering && session.placeLine(clamp(lineX, 0, 1));

  function nudge(pixels: number) {
    place(lastLineX + pixels / width);
    magnifier.linger();
  }

  return (
    <View onLayout={measure} className="min-h-[256px] grow">
      <View className="absolute inset-0 justify-center">
        <View
          className={clsx(
            'items-center overflow-hidden rounded-card bg-surface',
            layout?.beside && 'flex-row',
          )}
        >
          <View className="overflow-hidden bg-raised" style={layout?.picture}>
            <Feed snapshot={magnifier.snapshot} onSnapshot={magnifier.takeSnapshot} />
            {usable && !delivering && <WaitingForFrames />}
            {usable && delivering && (
              <>
                <FinishLineControl
                  lineX={lastLineX}
                  picture={layout.picture}
                  magnifiedUri={magnifier.uri}
                  onGrab={magnifier.open}
                  onRelease={magnifier.linger}
                  onPlace={place}
                />
                {!magnifier.uri && <Readings tilt={tilt} />}
              </>
            )}
          </View>
          {usable && (
            <View className={clsx('p-[4px]', !layout.beside && 'flex-row')} style={layout.tools}>
              <SetupTools onNudge={nudge} />
            </View>
          )}
        </View>
      </View>
      {!covered && block && <CameraNotice block={block} otherChoice={sampleChoice} />}
    </View>
  );
}
