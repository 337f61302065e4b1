import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '@/domain/mercator';

/** Returns `estimatedSize` until the view that takes the handler is laid out. */
export function useLayoutSize(
  estimatedSize: Size,
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimatedSize);
  return [
    size,
    ({nativeEvent: {layout}}) => {
      // A screen that another one covers can report a size of zero.
      if (layout.width > 0) {
        setSize(previous =>
          previous.width === layout.width && previous.height === layout.height
            ? previous
            : {width: layout.width, height: layout.height},
        );
      }
    },
  ];
}
