// Each weight is imported by its subpath: a package's index would bundle all of its weights.
import { NotoSansSC_500Medium } from '@expo-google-fonts/noto-sans-sc/500Medium';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSans_900Black } from '@expo-google-fonts/noto-sans/900Black';
import { Asset } from 'expo-asset';

import { fonts } from '@/constants/theme';

const FONT_FILES = {
  [fonts.medium]: NotoSans_500Medium,
  [fonts.bold]: NotoSans_700Bold,
  [fonts.black]: NotoSans_900Black,
  [fonts.chinese]: NotoSansSC_500Medium,
};

/** Declares the fonts that a phone build embeds. The browser fetches each when text first uses it. */
export function declareBrowserFonts(): void {
  for (const [fontFamily, file] of Object.entries(FONT_FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(fontFamily, source, { display: 'swap' }));
  }
}
