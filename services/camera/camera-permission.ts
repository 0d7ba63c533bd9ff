import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import type { Permission } from '@/types/capture';

const PERMISSIONS: Record<PermissionStatus, Permission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export async function getCameraPermission(): Promise<Permission> {
  return PERMISSIONS[VisionCamera.cameraPermissionStatus];
}

export async function requestCameraPermission(): Promise<Permission> {
  // Android pauses the app for any request, even one that it answers without asking.
  const known = await getCameraPermission();
  if (known !== 'undetermined') return known;
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}
