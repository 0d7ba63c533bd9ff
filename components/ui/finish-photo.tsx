import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSize } from '@/hooks/use-size';
import { drawnSize, lineToViewX, type Size } from '@/utils/line-geometry';

/** Fills its parent with the whole photo, and draws the finish line on it. */
export function FinishPhoto({ uri, lineX }: { uri: string; lineX: number }) {
  const [view, measure] = useSize();
  const [photo, setPhoto] = useState<Size | null>(null);
  const drawn = view && photo && drawnSize(photo, view, 'contain');

  return (
    <View
      onLayout={measure}
      className="flex-1 justify-center overflow-hidden rounded-card bg-surface"
    >
      <Image
        source={uri}
        accessibilityLabel="Photo finish"
        contentFit="contain"
        cachePolicy="none"
        onLoad={({ source }) => setPhoto(source)}
        style={StyleSheet.absoluteFill}
      />
      {drawn && (
        <View
          testID="photo-line"
          className="absolute w-[2px] bg-danger"
          style={{
            left: lineToViewX(lineX, drawn.width, view.width) - 1,
            height: drawn.height,
          }}
        />
      )}
    </View>
  );
}
