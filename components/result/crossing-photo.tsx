import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { FinishPhoto } from '@/components/ui/finish-photo';
import { photoOf } from '@/store/crossing-photos';
import type { Crossing } from '@/types/camera';

export function CrossingPhoto({ crossing, lineX }: { crossing: Crossing; lineX: number }) {
  const [made, setMade] = useState<{ crossing: Crossing; uri: string | null } | null>(null);
  useEffect(() => {
    let current = true;
    void photoOf(crossing).then((uri) => current && setMade({ crossing, uri }));
    return () => {
      current = false;
    };
  }, [crossing]);

  const uri = made?.crossing === crossing && made.uri;
  return uri ? (
    <FinishPhoto uri={uri} lineX={lineX} />
  ) : (
    <View className="flex-1 rounded-card bg-surface" />
  );
}
