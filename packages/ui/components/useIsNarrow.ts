import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** Whether enlarged text leaves too little width for two texts side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
