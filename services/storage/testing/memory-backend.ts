// jest.mock('@/services/storage/backend', () => require('@/services/storage/testing/memory-backend'));
import { createMemoryBackend } from '@/services/storage/memory-backend';

export const storedTexts = new Map<string, string>();
/** Each photo's name, and the uri that it was copied from. */
export const storedPhotos = new Map<string, string>();

export function eraseStorage() {
  storedTexts.clear();
  storedPhotos.clear();
}

export const backend = createMemoryBackend(storedTexts, storedPhotos);
