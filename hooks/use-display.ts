import { createContext, use, useSyncExternalStore, type ComponentType, type Ref } from 'react';
import {
  Appearance,
  Dimensions,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native';

import type { ColorScheme } from '@/constants/theme';

/** The system's text rendering and appearance. An entry point may provide another. */
export interface Display {
  /** Follows the font scale, and mirrors `left` and `right` in a right-to-left layout. */
  Text: ComponentType<TextProps & { ref?: Ref<Text> }>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  fontScale: { get(): number; subscribe(listener: () => void): () => void };
  /** Sets the scheme of what the system draws, such as the keyboard and pickers. */
  setColorScheme(scheme: ColorScheme | 'unspecified'): void;
}

export const DisplayContext = createContext<Display>({
  Text,
  TextInput,
  fontScale: {
    get: () => Dimensions.get('window').fontScale,
    subscribe(listener) {
      const subscription = Dimensions.addEventListener('change', listener);
      return () => subscription.remove();
    },
  },
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
});

export function useDisplay(): Display {
  return use(DisplayContext);
}

/** The system's text size, where 1 is the default. */
export function useFontScale(): number {
  const { fontScale } = useDisplay();
  return useSyncExternalStore(fontScale.subscribe, fontScale.get);
}
