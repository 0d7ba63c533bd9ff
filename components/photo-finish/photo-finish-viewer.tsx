import { useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { formatSeconds } from '@/utils/format-time';

import { formatFrameTime, nearestFrame, type Film } from './film';
import { FrameScrubber } from './frame-scrubber';
import { ZoomableFrame } from './zoomable-frame';

type PhotoFinishViewerProps = {
  /** The frame nearest the finish that the camera found. */
  photoUri: string;
  lineX: number;
  timeMs: number;
  film: Film | null;
  /** Whether `timeMs` is a frame that the user chose. */
  adjusted: boolean;
  onSetFinish?(frameIndex: number): void;
  onPutBack?(): void;
  onClose(): void;
};

/** Full screen for as long as it is mounted. */
export function PhotoFinishViewer(props: PhotoFinishViewerProps) {
  const { photoUri, lineX, timeMs, film, adjusted, onSetFinish, onPutBack, onClose } = props;
  // Until the user steps, and whenever the time changes, the frame shown is the finish.
  const [stepped, setStepped] = useState<{ index: number; timeMs: number } | null>(null);
  if (stepped && stepped.timeMs !== timeMs) setStepped(null);
  const finishIndex = film ? nearestFrame(film, timeMs) : 0;
  const index = film && stepped ? stepped.index : finishIndex;
  const atFinish = index === finishIndex;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo finish"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, out of reach of the app's gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 items-center bg-canvas">
          <View className="w-full max-w-[520px] flex-1">
            <Screen
              title="Photo finish"
              onBack={onClose}
              accessory={<Badge label={`${formatSeconds(timeMs)}${adjusted ? ' adjusted' : ''}`} />}
            >
              <ZoomableFrame
                {...{ photoUri, lineX, film, index }}
                showsPhoto={!film || (atFinish && !adjusted)}
              />
              <View className="gap-2 px-4 py-3">
                {film && (
                  <>
                    <Typography
                      testID="frame-time"
                      variant="title"
                      className="text-center"
                      style={{ fontVariant: ['tabular-nums'] }}
                    >
                      {formatFrameTime(film.timesMs[index])}
                    </Typography>
                    <FrameScrubber
                      {...{ index, finishIndex }}
                      timesMs={film.timesMs}
                      onChange={(next) => setStepped({ index: next, timeMs })}
                    />
                  </>
                )}
                <View className="flex-row gap-2">
                  {adjusted && onPutBack && (
                    <Button label="Put back" variant="quiet" className="grow" onPress={onPutBack} />
                  )}
                  {film && onSetFinish && (
                    <Button
                      label="Set the finish here"
                      disabled={atFinish && adjusted}
                      className="shrink grow"
                      onPress={() => onSetFinish(index)}
                    />
                  )}
                </View>
              </View>
            </Screen>
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
