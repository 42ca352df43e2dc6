import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

interface HeightObserverProps {
  onChange: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** Like `onLayout`, but ignores changes of position. */
export function HeightObserver({ onChange, children }: HeightObserverProps): ReactNode {
  const lastHeight = useRef(0);

  function handleLayout(event: LayoutChangeEvent): void {
    const height = Math.round(event.nativeEvent.layout.height);
    if (height !== lastHeight.current) {
      lastHeight.current = height;
      onChange(event);
    }
  }

  return <View onLayout={handleLayout}>{children}</View>;
}
