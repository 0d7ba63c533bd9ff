import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { useSize } from '@/hooks/use-size';
import { CameraFeed } from '@/services/camera/camera-feed';
import { cameraBlock, captureSource, watchRequest } from '@/session/state';
import { session, useSession, useSetup } from '@/store/session-store';
import type { Size } from '@/utils/line-geometry';

import { CameraNotice } from './camera-notice';
import { FinishLineControl } from './finish-line-control';

function Feed() {
  const setup = useSetup();
  const source = useSession(captureSource);
  const active = useSession(({ camera }) => camera.active);
  const locked = useSession(({ camera }) => camera.locked);
  const request = useSession(useShallow((state) => watchRequest(state, setup)));
  return (
    <View style={StyleSheet.absoluteFill}>
      <CameraFeed
        source={source}
        active={active}
        request={request}
        locked={locked}
        onEvent={session.reportFrames}
        onFault={session.reportCameraFault}
      />
    </View>
  );
}

function Overlay({ view }: { view: Size }) {
  const { lastLineX } = useSetup();
  const width = useSession(({ camera }) => camera.status?.width);
  const height = useSession(({ camera }) => camera.status?.height);
  const fps = useSession(({ camera: { status } }) => status && Math.round(status.fps));
  const testing = useSession((state) => state.lineTest !== null);
  if (!width || !height) return null;

  return (
    <>
      <FinishLineControl
        lineX={lastLineX}
        frame={{ width, height }}
        view={view}
        onPlace={session.placeLine}
      />
      <View className="pointer-events-none absolute left-2 top-2">
        <Badge label={`${fps} fps`} />
      </View>
      <View className="absolute right-2 top-2">
        <Chip
          icon="walk"
          label={testing ? 'Stop the test' : 'Test the line'}
          chosen={testing}
          onPress={testing ? session.closeLineTest : session.startLineTest}
        />
      </View>
    </>
  );
}

/** Stays mounted while it is covered, so that one stream lasts from Setup to Result. */
export function CameraPreview({ covered }: { covered: boolean }) {
  const [view, measure] = useSize();
  const block = useSession(cameraBlock);
  return (
    <View onLayout={measure} className="min-h-[168px] grow overflow-hidden rounded-card bg-surface">
      <Feed />
      {!covered && (block ? <CameraNotice block={block} /> : view && <Overlay view={view} />)}
    </View>
  );
}
