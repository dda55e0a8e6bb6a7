import { Children, type ReactNode, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  systemFonts,
  typography,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { useDisplay } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';
import { splitDisplayRuns } from '@/services/script-runs';
import { needsSystemFont, type ScriptRun } from '@/utils/text';

/** A right-to-left layout mirrors `left` and `right`. */
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** The text has no Chinese study material, so Han characters are the interface language's. */
  isLocalized?: boolean;
  ref?: Ref<NativeText>;
}

function renderScriptRuns(runs: ScriptRun[]): ReactNode {
  return runs.map(({ text, isChinese }, index) =>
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
  isLocalized,
  style,
  children,
  ...textProps
}: TextProps) {
  const display = useDisplay();
  const { colors, language, isRtl } = useTheme();
  const splitRuns = (text: string): ScriptRun[] =>
    isLocalized && language === 'ja'
      ? [{ text, isChinese: false }]
      : splitDisplayRuns(text, language);
  const runs = typeof children === 'string' ? splitRuns(children) : [];
  const isAllChinese = runs.length === 1 && runs[0]?.isChinese;
  const usesSystemFont = runs.some((run) => !run.isChinese && needsSystemFont(run.text));
  return (
    <display.Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        usesSystemFont && systemFonts[typography[variant].fontFamily],
        { color: colors[color], textAlign: TEXT_ALIGNMENTS[align] },
        // Tracking breaks the joins between Arabic letters.
        isRtl && styles.untracked,
        style,
        isAllChinese && styles.chinese,
      ]}
    >
      {isAllChinese
        ? children
        : Children.map(children, (child) =>
            typeof child === 'string' ? renderScriptRuns(splitRuns(child)) : child,
          )}
    </display.Text>
  );
}

const styles = StyleSheet.create({
  chinese: { fontFamily: fonts.chinese, fontWeight: 'normal' },
  untracked: { letterSpacing: 0 },
});
