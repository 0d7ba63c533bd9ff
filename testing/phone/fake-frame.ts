import { Platform } from 'react-native';

import { hostObject } from './fake-worklets';

const ROW_ALIGNMENT = 64;
const FILLER = 0xee;

const padded = (bytes) => (Math.floor(bytes / ROW_ALIGNMENT) + 1) * ROW_ALIGNMENT;

/** The sensor lies on its side, so an unrotated buffer has the picture's columns as its rows. */
function write(target, rowStride, pixelStride, source, width, height, upright) {
  const { data, bytesPerRow, bytesPerSample } = source;
  const step = upright ? pixelStride : -rowStride;
  for (let y = 0; y < height; y++) {
    let from = y * bytesPerRow;
    let to = upright ? y * rowStride : (width - 1) * rowStride + y * pixelStride;
    if (step === 1 && bytesPerSample === 1) target.set(data.subarray(from, from + width), to);
    else
      for (let x = 0; x < width; x++, from += bytesPerSample, to += step) target[to] = data[from];
  }
}

function layOut(picture, upright, chromaStride) {
  const plane = (sources, scale, pixelStride) => {
    const [width, height] = [picture.width / scale, picture.height / scale];
    const [columns, rows] = upright ? [width, height] : [height, width];
    const bytesPerRow = padded(columns * pixelStride);
    // Android ends a plane at its last sample, and counts the padding in its width.
    const ios = Platform.OS === 'ios';
    const size = ios
      ? bytesPerRow * rows
      : bytesPerRow * (rows - 1) + (columns - 1) * pixelStride + 1;
    const bytes = new Uint8Array(size).fill(FILLER);
    sources.forEach((source, index) =>
      write(bytes.subarray(index), bytesPerRow, pixelStride, source, width, height, upright),
    );
    return { bytes, bytesPerRow, width: ios ? columns : bytesPerRow / pixelStride };
  };
  const { luma, cb, cr } = picture;
  return Platform.OS === 'ios'
    ? [plane([luma], 1, 1), plane([cb, cr], 2, 2)]
    : [plane([luma], 1, 1), plane([cb], 2, chromaStride), plane([cr], 2, chromaStride)];
}

/** A VisionCamera frame of an upright picture. Its buffers turn to rubbish once it is disposed. */
export function cameraFrame(picture, { timestamp, upright, pixelFormat, chromaStride, onDispose }) {
  const planes = layOut(picture, upright, chromaStride);
  let disposed = false;
  function alive(value) {
    if (disposed) throw new Error('This Frame has already been disposed!');
    return value;
  }
  return hostObject({
    timestamp,
    pixelFormat,
    width: upright ? picture.width : picture.height,
    height: upright ? picture.height : picture.width,
    orientation: upright ? 'up' : 'left',
    isMirrored: false,
    getPlanes: () =>
      alive(planes).map(({ bytes, bytesPerRow, width }) =>
        hostObject({ bytesPerRow, width, getPixelBuffer: () => alive(bytes.buffer) }),
      ),
    dispose() {
      disposed = alive(true);
      planes.forEach(({ bytes }) => bytes.fill(FILLER));
      onDispose();
    },
  });
}
