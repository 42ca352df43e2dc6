import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardMetrics } from './useKeyboardMetrics';

/**
 * Pads its content above the keyboard. It must start at the top of the window. React Native's
 * KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
 */
export function KeyboardAwareView({ style, ...props }: Omit<ViewProps, 'onLayout'>): ReactNode {
  const [height, setHeight] = useState(0);
  // iOS reports a screenY of 0 when "Prefer Cross-Fade Transitions" is on.
  const keyboardTop = useKeyboardMetrics()?.screenY || height;
  return (
    <View
      {...props}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom: Math.max(0, height - keyboardTop) }]}
    />
  );
}
