import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from './viewport';

/** The size is the window's until the first layout event. */
export function useMapSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: windowSize.width, height: windowSize.height });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can measure as zero.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
