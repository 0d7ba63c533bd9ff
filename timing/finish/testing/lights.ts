import { NS_PER_S } from '@/constants/time';
import type { Frame, Plane } from '@/types/camera';

type Scene = (timestampNs: number) => Frame;

/** The scene in a light that depends on the moment and on the place, in shares of the frame. */
function relit(scene: Scene, gainAt: (seconds: number, across: number, down: number) => number) {
  return (timestampNs: number) => {
    const frame = scene(timestampNs);
    const scale = ({ data, bytesPerRow: columns }: Plane, zero: number) => {
      const [seconds, rows] = [timestampNs / NS_PER_S, data.length / columns];
      const corner = gainAt(seconds, 0, 0);
      const across = Array.from({ length: columns }, (_, x) => gainAt(seconds, x / columns, 0));
      for (let y = 0, at = 0; y < rows; y++) {
        const down = gainAt(seconds, 0, y / rows) / corner;
        for (let x = 0; x < columns; x++, at++) {
          data[at] = zero + (data[at] - zero) * across[x] * down + 0.5;
        }
      }
    };
    scale(frame.luma, 16);
    scale(frame.cb, 128);
    scale(frame.cr, 128);
    return frame;
  };
}

/** Mains flicker on a rolling shutter, whose bands are upright on a phone and level on a webcam. */
export const floodlit = (scene: Scene, hertz: number, bands: 'upright' | 'level') =>
  relit(scene, (seconds, across, down) => {
    const readoutS = 0.012 * (bands === 'upright' ? across : down);
    return 0.8 + 0.2 * Math.sin(2 * Math.PI * hertz * (seconds + readoutS));
  });

export const dimmed = (scene: Scene, light: number) => relit(scene, () => light);
