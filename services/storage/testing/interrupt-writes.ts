import { backend } from '@/services/storage/backend';

const { keyValues, photos } = backend;

/**
 * Lets `allowed` writes through and fails all later ones, as if the app had stopped there.
 * Each item of a batch is a write of its own, and a photo that is cut off leaves a file behind.
 */
export function interruptWrites(allowed) {
  const originals = [{ ...keyValues }, { ...photos }];
  const { setItem, multiRemove } = keyValues;
  const { add, remove } = photos;
  let writes = 0;

  function write() {
    if (++writes > allowed) throw new Error('The app was stopped');
  }
  const oneByOne = (removeAll) => async (items) => {
    for (const item of items) {
      write();
      await removeAll([item]);
    }
  };

  keyValues.setItem = async (key, text) => {
    write();
    await setItem(key, text);
  };
  keyValues.multiRemove = oneByOne(multiRemove);
  photos.remove = oneByOne(remove);
  photos.add = async (name, uri) => {
    write();
    await add(name, uri);
    write();
  };

  /** Ends the interruption, and tells whether it cut anything off. */
  return () => {
    Object.assign(keyValues, originals[0]);
    Object.assign(photos, originals[1]);
    return writes > allowed;
  };
}
