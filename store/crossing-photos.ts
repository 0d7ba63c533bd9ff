import { encodePhoto, releasePhoto } from '@/services/photo-encoder';
import type { Crossing } from '@/types/camera';

/** Encoding holds up the screen, so the time is drawn first. */
const DRAW_FIRST_MS = 50;

const uris = new Map<Crossing, Promise<string | null>>();

/** A temporary JPEG of the crossing, made once, or null if it cannot be made. */
export function photoOf(crossing: Crossing) {
  const uri =
    uris.get(crossing) ??
    new Promise((resolve) => setTimeout(resolve, DRAW_FIRST_MS))
      .then(() => encodePhoto(crossing.photo, 80_000))
      .catch(() => null);
  uris.set(crossing, uri);
  return uri;
}

export function releasePhotos() {
  for (const pending of uris.values()) void pending.then((uri) => uri && releasePhoto(uri));
  uris.clear();
}
