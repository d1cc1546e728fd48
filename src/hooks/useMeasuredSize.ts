import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size and the `onLayout` handler that measures it. */
export function useMeasuredSize(
  initialSize: Size,
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      setSize({ width: layout.width, height: layout.height });
    },
    [],
  );
  return [size, handleLayout];
}
