import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { useCameraPower } from '@/hooks/use-camera-power';
import { useElapsed } from '@/hooks/use-elapsed';
import { useSize } from '@/hooks/use-size';
import { CameraFeed } from '@/services/camera/camera-feed';
import { handleCameraProblem, handleFrameEvent } from '@/store/camera-events';
import { useCameraBlock, useCameraStore } from '@/store/camera-store';
import { useSessionStore } from '@/store/session-store';
import {
  placeLine,
  setLineTest,
  useCaptureSource,
  useSetup,
  useSetupStore,
} from '@/store/setup-store';
import type { Size } from '@/utils/line-geometry';

import { CameraNotice } from './camera-notice';
import { FinishLineControl } from './finish-line-control';

/** The tap on Ready shakes the phone and shades the lens, which must not be what is locked in. */
const SETTLE_MS = 1500;

function Feed() {
  const active = useCameraPower();
  const source = useCaptureSource();
  const { lastLineX: lineX, sensitivity } = useSetup();
  const placement = useSetupStore((state) => state.placement);
  const testing = useSetupStore((state) => state.lineTest === 'waiting');
  const timing = useSessionStore(({ attempt }) => attempt?.watching ?? false);
  const settled = useElapsed(SETTLE_MS, timing);
  return (
    <View style={StyleSheet.absoluteFill}>
      <CameraFeed
        source={source}
        active={active}
        request={{ lineX, sensitivity, placement, watching: timing || testing }}
        locked={timing && settled}
        onEvent={handleFrameEvent}
        onFault={handleCameraProblem}
      />
    </View>
  );
}

function Overlay({ view }: { view: Size }) {
  const { lastLineX } = useSetup();
  const width = useCameraStore(({ status }) => status?.width);
  const height = useCameraStore(({ status }) => status?.height);
  const fps = useCameraStore(({ status }) => status && Math.round(status.fps));
  const testing = useSetupStore((state) => state.lineTest !== null);
  if (!width || !height) return null;

  return (
    <>
      <FinishLineControl
        lineX={lastLineX}
        frame={{ width, height }}
        view={view}
        onPlace={placeLine}
      />
      <View className="pointer-events-none absolute left-2 top-2">
        <Badge label={`${fps} fps`} />
      </View>
      <View className="absolute right-2 top-2">
        <Chip
          icon="walk"
          label={testing ? 'Stop the test' : 'Test the line'}
          chosen={testing}
          onPress={() => setLineTest(testing ? null : 'waiting')}
        />
      </View>
    </>
  );
}

/** Stays mounted while it is covered, so that one stream lasts from Setup to Result. */
export function CameraPreview({ covered }: { covered: boolean }) {
  const [view, measure] = useSize();
  const block = useCameraBlock();
  return (
    <View onLayout={measure} className="min-h-[168px] grow overflow-hidden rounded-card bg-surface">
      <Feed />
      {!covered && (block ? <CameraNotice block={block} /> : view && <Overlay view={view} />)}
    </View>
  );
}
