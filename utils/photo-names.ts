import type { Finish, Rep } from '@/types/rep';

export const photoName = (repId: string, { key }: Pick<Finish, 'key'>) => `${repId}.${key}.jpg`;
export const filmName = (repId: string, { key }: Pick<Finish, 'key'>) => `${repId}.${key}.film.jpg`;

/** Every picture file that a rep owns. */
export function photoNamesOf({ id, photoPath, evidence }: Rep) {
  if (!evidence) return photoPath ? [photoPath] : [];
  return evidence.crossings.flatMap((crossing) => [
    ...(crossing.hasPhoto ? [photoName(id, crossing)] : []),
    ...(crossing.filmMs ? [filmName(id, crossing)] : []),
  ]);
}

/** While any record is unreadable, only a photo left over from a readable rep is surely stray. */
export function strayPhotos(names: string[], readable: Rep[], allReadable: boolean) {
  const ids = new Set(readable.map((rep) => rep.id));
  const owned = new Set(readable.flatMap(photoNamesOf));
  return names.filter((name) => !owned.has(name) && (allReadable || ids.has(name.split('.')[0])));
}
