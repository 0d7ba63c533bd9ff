import { Platform } from 'react-native';
import { VisionCamera, type CameraController } from 'react-native-vision-camera';

/**
 * Android has only `focusTo`. On iOS that call waits for each of the three to change, and gives up
 * without locking when one is already right, so there the present values are held.
 */
function lock(controller: CameraController): Promise<unknown> {
  if (Platform.OS === 'android') {
    const centre = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5, 0.5);
    return controller.focusTo(centre, { adaptiveness: 'locked', autoResetAfter: null });
  }
  const { device } = controller;
  return Promise.all([
    device.supportsExposureLocking && controller.lockCurrentExposure(),
    device.supportsFocusLocking && controller.lockCurrentFocus(),
    device.supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance(),
  ]);
}

/** A camera that cannot lock still times a sprint, so a refusal is no fault. */
const carryOn = () => {};

/** Holds exposure, focus and white balance until the returned function is called. */
export function holdCamera(controller: CameraController): () => void {
  lock(controller).catch(carryOn);
  return () => void controller.resetFocus().catch(carryOn);
}
