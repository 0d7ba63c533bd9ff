import { useEffect, useState } from 'react';

import { watchUp } from '@/services/tilt';
import { median } from '@/utils/statistics';
import { tiltAtLine, type Up } from '@/utils/tilt';

/** The median of this many readings ignores the jolt of a tap. */
const READINGS = 5;
/** About a third of a degree. Anything less is the sensor's noise, and not worth a render. */
const NOTICEABLE = 0.006;

/** Null without a sensor, and while it is not `wanted`. */
export function useTilt(lineX: number, wanted: boolean) {
  const [up, setUp] = useState<Up | null>(null);
  useEffect(() => {
    if (!wanted) return;
    let readings: Up[] = [];
    let shown: Up = { x: 0, y: 0, z: 0 };
    const stop = watchUp((reading) => {
      readings = [...readings, reading].slice(-READINGS);
      const [x, y, z] = (['x', 'y', 'z'] as const).map((axis) =>
        median(readings.map((one) => one[axis])),
      );
      const change = Math.hypot(x - shown.x, y - shown.y, z - shown.z);
      if (change > NOTICEABLE * Math.hypot(x, y, z)) setUp((shown = { x, y, z }));
    });
    return () => {
      stop();
      setUp(null);
    };
  }, [wanted]);
  return up && tiltAtLine(up, lineX);
}
