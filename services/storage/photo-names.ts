import type { Sprint } from '@/types/sprint';

/** A corrected photo gets a new name, so the old one is whole until the record points past it. */
export const photoName = (id: string, revision: number) => `${id}.${revision}.jpg`;

/** While any record is unreadable, only a photo left over from a readable run is surely stray. */
export function strayPhotos(names: string[], readable: Sprint[], allReadable: boolean) {
  const ids = new Set(readable.map((run) => run.id));
  const owned = new Set(readable.map((run) => run.photoPath));
  return names.filter((name) => !owned.has(name) && (allReadable || ids.has(name.split('.')[0])));
}
