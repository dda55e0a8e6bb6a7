import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 340;

/** Whether a line holds little text, on a small phone or under large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
