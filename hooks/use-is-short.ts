import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-display';

const SHORT_HEIGHT = 700;

/** Whether the screen holds few lines, on a small phone or under large text. */
export function useIsShort(): boolean {
  return useWindowDimensions().height / useFontScale() < SHORT_HEIGHT;
}
