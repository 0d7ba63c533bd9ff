import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Up } from '@/utils/tilt';

const EVERY_MS = 100;
/** At rest Core Motion reports gravity, and Android the push that holds the phone up. */
const TO_UP = Platform.OS === 'ios' ? -1 : 1;

/** Reports until the returned function is called. A phone without the sensor reports nothing. */
export function watchUp(onUp: (up: Up) => void): () => void {
  Accelerometer.setUpdateInterval(EVERY_MS);
  const subscription = Accelerometer.addListener(({ x, y, z }) =>
    onUp({ x: TO_UP * x, y: TO_UP * y, z: TO_UP * z }),
  );
  return () => subscription.remove();
}
