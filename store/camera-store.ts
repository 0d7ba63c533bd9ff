import { create } from 'zustand';

import { getCameraPermission, requestCameraPermission } from '@/services/camera/camera-permission';
import { nowNs } from '@/services/clock';
import type { CameraProblem, CameraStatus } from '@/types/camera';
import type { Permission } from '@/types/capture';

import { useCaptureSource } from './setup-store';

type CameraState = {
  /** Null until the system has answered. */
  permission: Permission | null;
  problem: CameraProblem | null;
  /** The latest, kept while the camera is off so that the line stays where it is. */
  status: CameraStatus | null;
  /** When frames last came, or null if none has since the camera was turned on. */
  deliveredNs: number | null;
  /** Turned off for want of use, because a phone in the sun overheats. */
  resting: boolean;
  usedNs: number;
};

export const useCameraStore = create<CameraState>(() => ({
  permission: null,
  problem: null,
  status: null,
  deliveredNs: null,
  resting: false,
  usedNs: 0,
}));

export async function refreshCameraPermission() {
  useCameraStore.setState({ permission: await getCameraPermission() });
}

export async function askForCamera() {
  useCameraStore.setState({ permission: await requestCameraPermission() });
}

export const postponeCameraRest = () => useCameraStore.setState({ usedNs: nowNs() });

export const wakeCamera = () => useCameraStore.setState({ resting: false, usedNs: nowNs() });

export const retryCamera = () => useCameraStore.setState({ problem: null });

export type CameraBlock = CameraProblem | 'undetermined' | 'resting';

/** What keeps the camera off, if anything. The sample needs no permission. */
export function useCameraBlock(): CameraBlock | null {
  const needsPermission = useCaptureSource() === 'device';
  return useCameraStore(({ permission, problem, resting }) => {
    if (needsPermission && permission !== 'granted') return permission;
    return problem ?? (resting ? 'resting' : null);
  });
}
