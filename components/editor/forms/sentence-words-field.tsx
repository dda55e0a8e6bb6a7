import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActionSheet } from '@/components/ui/action-sheet';
import { DirectionView } from '@/components/ui/direction-view';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { ANNOTATION_DELAY_MS, fetchAnnotations } from '@/hooks/use-draft-annotations';
import { buildChips, hasSpacedWords, listSplits, mergeWithNext } from '@/utils/word-chips';

interface SentenceWordsFieldProps {
  words: string[];
  onChange: (words: string[]) => void;
  error?: string;
}

/** Takes the sentence of a sentence-building exercise and reports its chips. */
export function SentenceWordsField({ words, onChange, error }: SentenceWordsFieldProps) {
  const { t } = useTranslation('words');
  const { t: translateEditor } = useTranslation('editor');
  const showActionSheet = useActionSheet();
  const [text, setText] = useState(words.join(''));
  const [unsplitText, setUnsplitText] = useState('');
  const applySplit = useEffectEvent((texts: string[]) => onChange(buildChips(texts)));

  useEffect(() => {
    if (!unsplitText) return;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      // On failure the chips stay one per character, and the teacher can join them.
      const annotations = await fetchAnnotations({ texts: [unsplitText] }, controller.signal).catch(
        () => undefined,
      );
      const texts = annotations?.[unsplitText]?.map((word) => word.text);
      if (texts && !controller.signal.aborted) applySplit(texts);
    }, ANNOTATION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [unsplitText]);

  function changeText(nextText: string) {
    const isSpaced = hasSpacedWords(nextText);
    setText(nextText);
    setUnsplitText(isSpaced ? '' : nextText.trim());
    onChange(buildChips(isSpaced ? nextText.split(/\s+/) : Array.from(nextText)));
  }

  function changeChips(chips: string[]) {
    setUnsplitText('');
    onChange(chips);
  }

  function showChipActions(chip: string, index: number) {
    const merges = [index - 1, index]
      .filter((start) => start >= 0 && start + 1 < words.length)
      .map((start) => ({
        label: t('chips.join', { word: words.slice(start, start + 2).join('') }),
        onPress: () => changeChips(mergeWithNext(words, start)),
      }));
    const splits = listSplits(chip).map(([first, second]) => ({
      label: t('chips.split', { first, second }),
      onPress: () =>
        changeChips([...words.slice(0, index), first, second, ...words.slice(index + 1)]),
    }));
    showActionSheet({ title: chip, actions: [...merges, ...splits] });
  }

  return (
    <>
      <TextField
        label={translateEditor('order.sentence')}
        hint={t(words.length > 0 ? 'chips.editHint' : 'chips.typeHint')}
        placeholder="我今天去商店"
        isChinese
        value={text}
        onChangeText={changeText}
        error={error}
      />
      {words.length > 0 && (
        <DirectionView direction="ltr" style={styles.chips}>
          {words.map((chip, index) => (
            <RaisedPressable
              key={index}
              aria-label={t('chips.edit', { word: chip })}
              onPress={() => showChipActions(chip, index)}
              faceStyle={styles.chip}
            >
              <Text style={styles.chipText}>{chip}</Text>
            </RaisedPressable>
          ))}
        </DirectionView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  chipText: { fontSize: 21, lineHeight: 29 },
});
