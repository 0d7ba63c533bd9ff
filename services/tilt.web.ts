import type { Up } from '@/utils/tilt';

const EVERY_MS = 100;

export function watchUp(onUp: (up: Up) => void): () => void {
  let dueMs = 0;
  function report({ accelerationIncludingGravity: push, timeStamp }: DeviceMotionEvent) {
    // A computer without the sensor sends one event, of nulls.
    if (push?.x == null || push.y === null || push.z === null || timeStamp < dueMs) return;
    dueMs = timeStamp + EVERY_MS;
    // The sensor's axes stay with the device when the page and the picture turn.
    const turn = (screen.orientation.angle * Math.PI) / 180;
    const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
    onUp({ x: push.x * cos - push.y * sin, y: push.x * sin + push.y * cos, z: push.z });
  }
  window.addEventListener('devicemotion', report);
  return () => window.removeEventListener('devicemotion', report);
}
