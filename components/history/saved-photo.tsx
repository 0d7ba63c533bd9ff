import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FinishPhoto } from '@/components/ui/finish-photo';
import { backend } from '@/services/storage/backend';

const SHARE_OF_SCREEN = 0.45;

/** Undefined while it loads, and null if there is no such photo. */
function usePhotoUri(name: string | null) {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    if (name === null) return;
    const opening = backend.photos.open(name).catch(() => null);
    void opening.then((photo) => setUri(photo?.uri ?? null));
    return () => void opening.then((photo) => photo?.close());
  }, [name]);
  return name === null ? null : uri;
}

export function SavedPhoto({ name, lineX }: { name: string | null; lineX: number }) {
  const uri = usePhotoUri(name);
  const { height } = useWindowDimensions();
  if (uri === null) {
    return (
      <Card>
        <EmptyState
          icon="image-outline"
          message={name === null ? 'This sprint has no photo.' : 'The photo could not be opened.'}
        />
      </Card>
    );
  }
  return (
    <View style={{ height: height * SHARE_OF_SCREEN }}>
      {uri && <FinishPhoto uri={uri} lineX={lineX} />}
    </View>
  );
}
