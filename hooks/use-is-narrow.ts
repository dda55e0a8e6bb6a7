import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-display';

const NARROW_WIDTH = 340;
const VERY_NARROW_WIDTH = 230;

/** The window's width in points of text at the default size. */
function useTextWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** Whether a line holds little text, on a small phone or under large text. */
export function useIsNarrow(): boolean {
  return useTextWidth() < NARROW_WIDTH;
}

/** Whether text is so large that a long word needs the whole line. */
export function useIsVeryNarrow(): boolean {
  return useTextWidth() < VERY_NARROW_WIDTH;
}
