import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardMetrics } from './useKeyboardMetrics';

/** Returns the bottom safe-area inset, or zero while the keyboard covers that area. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useKeyboardMetrics() ? 0 : insets.bottom;
}
