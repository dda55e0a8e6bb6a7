import { Pressable, StyleSheet, View, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, type ColorName, type Colors } from '@/constants/theme';
import type { Display } from '@/hooks/use-display';
import { containsHan, type IndexedWord } from '@/utils/annotated-layout';
import { splitScriptRuns } from '@/utils/text';

export interface CharacterMark {
  /** Colors the character and its pinyin. */
  color?: ColorName;
  background?: ColorName;
  underline?: boolean;
}

/** What every word of one text shares. It is built once, since a passage has over a thousand words. */
export interface WordAppearance {
  Text: Display['Text'];
  colors: Colors;
  size: number;
  characterStyle: TextStyle;
  pinyinStyle: TextStyle;
  latinStyle: TextStyle;
  showsPinyin: boolean;
  marks?: Record<number, CharacterMark | undefined>;
  onPressWord?: (word: IndexedWord) => void;
  onPressCharacter?: (index: number) => void;
}

interface AnnotatedWordProps {
  word: IndexedWord;
  appearance: WordAppearance;
}

export function AnnotatedWordView({ word, appearance }: AnnotatedWordProps) {
  const { colors, size, onPressWord } = appearance;
  const isHan = containsHan(word.text);
  const content = isHan ? renderCharacters(word, appearance) : renderRun(word, appearance);
  if (!isHan || !onPressWord) return <View style={styles.word}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={word.text}
      hitSlop={{ top: Math.max(0, MIN_TOUCH_SIZE - size * 2) }}
      onPress={() => onPressWord(word)}
      style={({ pressed }) => [styles.word, pressed && { backgroundColor: colors.selected }]}
    >
      {content}
    </Pressable>
  );
}

function renderCharacters(word: IndexedWord, appearance: WordAppearance) {
  const { colors, characterStyle, onPressCharacter } = appearance;
  return Array.from(word.text, (character, offset) => {
    const index = word.start + offset;
    const pinyin = word.pinyin?.[offset];
    const cell = renderCell(character, pinyin, index, characterStyle, appearance);
    if (!onPressCharacter) return cell;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={`${character} ${pinyin ?? ''}`.trim()}
        onPress={() => onPressCharacter(index)}
        style={({ pressed }) => [styles.cell, pressed && { backgroundColor: colors.selected }]}
      >
        {cell}
      </Pressable>
    );
  });
}

/** A number carries its whole reading on its first digit, so it is drawn as one cell. */
function renderRun(word: IndexedWord, appearance: WordAppearance) {
  const usesChineseFont = word.pinyin || splitScriptRuns(word.text)[0]?.isChinese;
  const style = usesChineseFont ? appearance.characterStyle : appearance.latinStyle;
  return renderCell(word.text, word.pinyin?.[0], word.start, style, appearance);
}

function renderCell(
  text: string,
  pinyin: string | undefined,
  index: number,
  textStyle: TextStyle,
  { Text, colors, marks, showsPinyin, pinyinStyle }: WordAppearance,
) {
  const mark = marks?.[index];
  const colorStyle = mark?.color && { color: colors[mark.color] };
  return (
    <View
      key={index}
      style={[styles.cell, mark?.background && { backgroundColor: colors[mark.background] }]}
    >
      {showsPinyin && !!pinyin && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[pinyinStyle, colorStyle]}>
          {pinyin}
        </Text>
      )}
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, colorStyle]}>
        {text}
      </Text>
      {mark?.underline && (
        <View style={[styles.underline, { backgroundColor: colors[mark.color ?? 'text'] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  word: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    borderRadius: 6,
  },
  cell: { maxWidth: '100%', alignItems: 'center', borderRadius: 6 },
  underline: { position: 'absolute', start: 2, end: 2, bottom: 0, height: 3, borderRadius: 2 },
});
