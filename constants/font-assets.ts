// Each weight is imported by its subpath: a package's index would bundle all of its weights.
import { NotoSansSC_500Medium } from '@expo-google-fonts/noto-sans-sc/500Medium';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSans_900Black } from '@expo-google-fonts/noto-sans/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fonts } from './theme';

export const fontAssets = {
  [fonts.medium]: NotoSans_500Medium,
  [fonts.bold]: NotoSans_700Bold,
  [fonts.black]: NotoSans_900Black,
  [fonts.chinese]: NotoSansSC_500Medium,
  ...Ionicons.font,
};
