import { Children, type ReactNode, type Ref } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { Language } from '@/constants/languages';
import {
  fonts,
  systemFonts,
  typography,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { splitDisplayRuns } from '@/services/script-runs';
import { needsSystemFont } from '@/utils/text';

type TextAlignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextAlignment;
  ref?: Ref<NativeText>;
}

const MAX_FONT_SCALE = 2;

/** Phones mirror `left` and `right` in a right-to-left layout; browsers do not. */
function resolveTextAlign(align: TextAlignment, isRtl: boolean) {
  if (align === 'center') return align;
  const isMirrored = isRtl && Platform.OS === 'web';
  return (align === 'start') === isMirrored ? 'right' : 'left';
}

function renderScriptRuns(child: ReactNode, language: Language): ReactNode {
  if (typeof child !== 'string') return child;
  return splitDisplayRuns(child, language).map(({ text, isChinese }, index) =>
    isChinese ? (
      <NativeText key={index} style={styles.chinese}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

/** Sets Chinese in the bundled font, because a system font may draw Japanese glyph forms. */
export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors, language, isRtl } = useTheme();
  const runs = typeof children === 'string' ? splitDisplayRuns(children, language) : [];
  const isAllChinese = runs.length === 1 && runs[0]?.isChinese;
  const usesSystemFont = runs.some((run) => !run.isChinese && needsSystemFont(run.text));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        usesSystemFont && systemFonts[typography[variant].fontFamily],
        { color: colors[color], textAlign: resolveTextAlign(align, isRtl) },
        // Tracking breaks the joins between Arabic letters.
        isRtl && styles.untracked,
        style,
        isAllChinese && styles.chinese,
      ]}
    >
      {isAllChinese
        ? children
        : Children.map(children, (child) => renderScriptRuns(child, language))}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  chinese: { fontFamily: fonts.chinese, fontWeight: 'normal' },
  untracked: { letterSpacing: 0 },
});
