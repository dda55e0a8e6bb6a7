import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-display';

const NARROW_WIDTH = 340;

/** Whether a line holds little text, on a small phone or under large text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WIDTH;
}
