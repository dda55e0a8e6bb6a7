import { Fragment, memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import { Text } from '@/components/ui/text';
import { fonts, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useOpenWord } from '@/contexts/word-lookup-context';
import { useDisplay, useFontScale } from '@/hooks/use-display';
import { usePreferences } from '@/hooks/use-preferences';
import { useProgressiveCount } from '@/hooks/use-progressive-count';
import { useTheme } from '@/hooks/use-theme';
import {
  containsHan,
  groupWords,
  joinSyllables,
  type AnnotatedWord,
  type WordGroup,
} from '@/utils/annotated-layout';

import { AnnotatedWordView, type CharacterMark, type WordAppearance } from './annotated-word';

export type { CharacterMark };

export interface AnnotatedTextProps {
  text: string;
  /** `annotations[text]` of the response that holds `text`. Without it the text has no pinyin or lookup. */
  words?: AnnotatedWord[];
  /** Font size of the Chinese characters. */
  size?: number;
  /** Font of whatever is not Chinese. Without it, such text is sized to match the characters. */
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center';
  /** Overrides the user's pinyin toggle. */
  showPinyin?: boolean;
  /** Pass false inside a control, and wherever a lookup would give an answer away. */
  allowLookup?: boolean;
  /** Keyed by code-point index. */
  marks?: Record<number, CharacterMark | undefined>;
  /** Makes each character a button, in place of word lookup. */
  onPressCharacter?: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

const GROUPS_PER_FRAME = 30;
const MAX_LOOKUP_ACTIONS = 40;
const LINE_HEIGHT_RATIO = 1.35;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

/** Chinese text with pinyin above its characters, whose words open the word sheet. */
export function AnnotatedText({ words, ...props }: AnnotatedTextProps) {
  const { text, size = 26, variant, color, align, marks, style } = props;
  const isMarked = !!marks || !!props.onPressCharacter;
  const displayedWords = useMemo(
    () => words ?? (isMarked ? Array.from(text, (character) => ({ text: character })) : undefined),
    [words, isMarked, text],
  );
  // A row of words cannot reorder right-to-left text around the Chinese in it.
  if (displayedWords && !RIGHT_TO_LEFT_LETTER.test(text)) {
    const allowLookup = !!words && props.allowLookup !== false;
    return <WordRows {...props} words={displayedWords} size={size} allowLookup={allowLookup} />;
  }
  const fontSize = containsHan(text) && !RIGHT_TO_LEFT_LETTER.test(text) ? size : undefined;
  return (
    <View style={style}>
      <Text
        variant={variant ?? 'rowTitle'}
        color={color}
        align={align}
        style={!!fontSize && { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {text}
      </Text>
    </View>
  );
}

/** Memoized, so that typing an answer beside a long passage does not draw the passage again. */
const WordRows = memo(function WordRows({
  text,
  words,
  size,
  variant,
  color = 'text',
  align,
  showPinyin,
  allowLookup,
  marks,
  onPressCharacter,
  style,
}: AnnotatedTextProps & { words: AnnotatedWord[]; size: number }) {
  const { t } = useTranslation('words');
  const { Text: DisplayText } = useDisplay();
  const fontScale = useFontScale();
  const { colors } = useTheme();
  const { isPinyinShown } = usePreferences();
  const openWord = useOpenWord();
  const showsPinyin = showPinyin ?? isPinyinShown;
  const canLookUp = !!openWord && !!allowLookup && !onPressCharacter;

  const appearance = useMemo((): WordAppearance => {
    const base = { color: colors[color], lineHeight: Math.round(size * LINE_HEIGHT_RATIO) };
    const pinyinSize = Math.max(12, Math.round(size * 0.46));
    const { fontFamily, fontSize } = variant
      ? typography[variant]
      : { fontFamily: fonts.medium, fontSize: Math.max(16, size * 0.8) };
    return {
      Text: DisplayText,
      colors,
      size,
      showsPinyin,
      marks,
      onPressCharacter,
      characterStyle: { ...base, fontFamily: fonts.chinese, fontSize: size },
      latinStyle: { ...base, fontFamily, fontSize },
      pinyinStyle: {
        color: colors.textSecondary,
        fontFamily: fonts.medium,
        fontSize: pinyinSize,
        lineHeight: Math.round(pinyinSize * 1.4),
        paddingHorizontal: 1.5 * fontScale,
      },
      onPressWord: canLookUp
        ? (word) => openWord({ text: word.text, pinyin: joinSyllables(word.pinyin ?? []) })
        : undefined,
    };
  }, [
    DisplayText,
    fontScale,
    colors,
    color,
    size,
    variant,
    showsPinyin,
    marks,
    onPressCharacter,
    canLookUp,
    openWord,
  ]);

  const lookupWords = useMemo(
    () => (canLookUp ? listDistinctWords(words) : []),
    [canLookUp, words],
  );

  // A screen reader reads the text whole and offers the lookups as actions.
  return (
    <DirectionView
      direction="ltr"
      role="group"
      accessible={!onPressCharacter}
      aria-label={text}
      accessibilityLanguage={/[A-Za-z]{2}/.test(text) ? undefined : 'zh-CN'}
      accessibilityActions={lookupWords.map((word) => ({
        name: word.text,
        label: t('lookUpWord', { word: word.text }),
      }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const word = lookupWords.find((candidate) => candidate.text === nativeEvent.actionName);
        if (word) appearance.onPressWord?.({ ...word, start: 0 });
      }}
      style={[styles.rows, { rowGap: size * 0.25 }, align === 'center' && styles.centered, style]}
    >
      <ProgressiveWords words={words} appearance={appearance} />
    </DirectionView>
  );
});

function ProgressiveWords({
  words,
  appearance,
}: {
  words: AnnotatedWord[];
  appearance: WordAppearance;
}) {
  const batches = useMemo(() => splitIntoBatches(groupWords(words)), [words]);
  const batchCount = useProgressiveCount(batches.length);
  // Toggling pinyin redraws every word; deferring that lets the toggle respond first.
  const deferredAppearance = useDeferredValue(appearance);
  return batches
    .slice(0, batchCount)
    .map((groups, index) => (
      <GroupBatch key={index} groups={groups} appearance={deferredAppearance} />
    ));
}

const GroupBatch = memo(function GroupBatch(props: {
  groups: WordGroup[];
  appearance: WordAppearance;
}) {
  const { groups, appearance } = props;
  const gapStyle = { marginHorizontal: appearance.size * (appearance.showsPinyin ? 0.16 : 0.06) };
  return groups.map(({ words, endsParagraph }, index) => (
    <Fragment key={index}>
      <View style={[styles.group, words.some((word) => word.pinyin) && gapStyle]}>
        {words.map((word) => (
          <AnnotatedWordView key={word.start} word={word} appearance={appearance} />
        ))}
      </View>
      {endsParagraph && <View style={styles.lineBreak} />}
    </Fragment>
  ));
});

function splitIntoBatches(groups: WordGroup[]): WordGroup[][] {
  return Array.from({ length: Math.ceil(groups.length / GROUPS_PER_FRAME) }, (_, index) =>
    groups.slice(index * GROUPS_PER_FRAME, (index + 1) * GROUPS_PER_FRAME),
  );
}

function listDistinctWords(words: AnnotatedWord[]): AnnotatedWord[] {
  const wordsByText = new Map(words.map((word) => [word.text, word]));
  return [...wordsByText.values()]
    .filter((word) => containsHan(word.text))
    .slice(0, MAX_LOOKUP_ACTIONS);
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', flexShrink: 1 },
  centered: { justifyContent: 'center' },
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  lineBreak: { width: '100%', height: 2 },
});
