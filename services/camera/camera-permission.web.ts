import { getPermission, requestPermission } from '@/services/browser-media';

export const getCameraPermission = () => getPermission('camera');
export const requestCameraPermission = () => requestPermission('camera');
