import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/utils/line-geometry';

/** A view's size, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden view measures zero in the browser.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  };
  return [size, measure] as const;
}
