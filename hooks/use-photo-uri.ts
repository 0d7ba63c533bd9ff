import { useEffect, useState } from 'react';

import { backend } from '@/services/storage/backend';

/** A stored picture's uri: undefined while it loads, and null if there is no such picture. */
export function usePhotoUri(name: string | null) {
  const [opened, setOpened] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (name === null) return;
    const opening = backend.photos.open(name).catch(() => null);
    let current = true;
    void opening.then((photo) => current && setOpened({ name, uri: photo?.uri ?? null }));
    return () => {
      current = false;
      setOpened(undefined);
      void opening.then((photo) => photo?.close());
    };
  }, [name]);
  if (name === null) return null;
  return opened?.name === name ? opened.uri : undefined;
}
