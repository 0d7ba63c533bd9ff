import type { Frame } from '@/types/camera';
import { packedFrame, packedSize } from '@/utils/packed-frame';
import { rgbaToI420 } from '@/utils/rgba-to-i420';

type Picture = Omit<Frame, 'timestampNs'>;

/** Where the webcam and the sample send their pictures. Neither call may keep its argument. */
export type FrameSink = {
  show(video: VideoFrame): void;
  deliver(frame: Frame): void;
};

/** Whether its planes are the picture as displayed: not turned, mirrored or stretched. */
function isAsDisplayed(video: VideoFrame & { rotation?: number; flip?: boolean }) {
  const { visibleRect, displayWidth, displayHeight } = video;
  const sameSize = visibleRect?.width === displayWidth && visibleRect.height === displayHeight;
  return sameSize && !video.rotation && !video.flip;
}

/** Returns a reader of any `VideoFrame` as upright YUV. Each picture overwrites the last. */
export function createPictureReader() {
  let pixels = new Uint8Array();
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });

  function draw(video: VideoFrame, width: number, height: number) {
    if (!context) throw new Error('The browser gave no canvas to read the camera with.');
    const { canvas } = context;
    if (canvas.width !== width || canvas.height !== height)
      Object.assign(canvas, { width, height });
    context.drawImage(video, 0, 0);
    return context.getImageData(0, 0, width, height);
  }

  return async (video: VideoFrame): Promise<Picture> => {
    const { displayWidth: width, displayHeight: height, format } = video;
    const size = packedSize(width, height);
    if (pixels.length !== size) pixels = new Uint8Array(size);
    const frame = packedFrame(pixels, { timestampNs: 0, width, height, fullRange: true });
    if ((format !== 'I420' && format !== 'NV12') || !isAsDisplayed(video)) {
      rgbaToI420(draw(video, width, height), pixels);
      return frame;
    }
    const [, chroma] = await video.copyTo(pixels);
    frame.fullRange = video.colorSpace.fullRange ?? false;
    if (format === 'I420') return frame;
    const interleaved = (offset: number) => ({
      data: pixels.subarray(chroma.offset + offset),
      bytesPerRow: chroma.stride,
      bytesPerSample: 2,
    });
    return { ...frame, cb: interleaved(0), cr: interleaved(1) };
  };
}

/** Paints the newest picture at each screen refresh, so a fast camera costs no more to show. */
export function createPreview(canvas: HTMLCanvasElement) {
  let newest: VideoFrame | null = null;

  function paint() {
    if (!newest) return;
    const { displayWidth: width, displayHeight: height } = newest;
    if (canvas.width !== width || canvas.height !== height)
      Object.assign(canvas, { width, height });
    canvas.getContext('2d')?.drawImage(newest, 0, 0);
    newest.close();
    newest = null;
  }

  return {
    show(video: VideoFrame) {
      if (newest) newest.close();
      else requestAnimationFrame(paint);
      newest = video.clone();
    },
    clear() {
      newest?.close();
      newest = null;
      canvas.getContext('2d')?.clearRect(0, 0, canvas.width, canvas.height);
    },
  };
}
