import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { runSampleCamera } from '@/services/sample/sample-player';
import { createFramePipeline, processFrame, type FramePipeline } from '@/timing/frame-pipeline';
import type { CameraFault, Frame } from '@/types/camera';
import type { CaptureSource } from '@/types/capture';

import { createPreview, type FrameSink } from './browser-frames';
import type { CameraFeedProps } from './feed-props';
import { lockWebcam, runWebcam } from './webcam';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** The preview is painted from the very frames that are timed, so the two cannot disagree. */
export function CameraFeed({ source, active, request, locked, onEvent, onFault }: CameraFeedProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  // It outlasts a pause, so that a move made while the camera was off is noticed.
  const pipelines = useRef<Partial<Record<CaptureSource, FramePipeline>>>({});
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const handleFrame = useEffectEvent((pipeline: FramePipeline, frame: Frame) =>
    processFrame(pipeline, frame, request, onEvent),
  );
  const handleFault = useEffectEvent((fault: CameraFault) => onFault(fault));

  useEffect(() => {
    if (!active || !canvas.current) return;
    const stopper = new AbortController();
    const { signal } = stopper;
    const preview = createPreview(canvas.current);
    const pipeline = pipelines.current[source] ?? createFramePipeline();
    pipelines.current = { [source]: pipeline };
    const sink: FrameSink = {
      show: (video) => signal.aborted || preview.show(video),
      deliver: (frame) => signal.aborted || handleFrame(pipeline, frame),
    };
    const running =
      source === 'sample' ? runSampleCamera(sink, signal) : runWebcam(sink, signal, setTrack);
    running.then(
      (fault) => fault && !signal.aborted && handleFault(fault),
      (error: unknown) => {
        if (!signal.aborted) handleFault('failed');
        reportError(error);
      },
    );
    return () => {
      stopper.abort();
      preview.clear();
      setTrack(null);
    };
  }, [active, source]);

  useEffect(() => {
    if (!track || !locked) return;
    lockWebcam(track, true);
    return () => lockWebcam(track, false);
  }, [track, locked]);

  return <canvas ref={canvas} style={COVER} data-testid="camera-preview" aria-hidden />;
}
