import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListenButton } from '@/components/audio/listen-button';
import { Button, ButtonRow } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { WordReference } from '@/contexts/word-lookup-context';
import { useWordDetail } from '@/hooks/use-dictionary';
import { useSaveWord } from '@/hooks/use-word-book';
import { triggerHaptic } from '@/services/haptics';
import { containsHan } from '@/utils/annotated-layout';

import { CharacterTiles } from './character-tiles';
import { StrokeOrder } from './stroke-order';
import { useConfirmedRemoval } from './use-confirmed-removal';
import { WordMeanings } from './word-meanings';

interface WordSheetProps {
  word: WordReference;
  onClose: () => void;
}

function getTileSize(characterCount: number): number {
  if (characterCount <= 2) return 84;
  return characterCount <= 4 ? 60 : 48;
}

export function WordSheet({ word, onClose }: WordSheetProps) {
  const { t } = useTranslation('words');
  const navigation = useNavigation();
  const query = useWordDetail(word);
  const saveWord = useSaveWord();
  const removal = useConfirmedRemoval();
  const [strokeIndex, setStrokeIndex] = useState<number>();
  const { text } = word;
  const characters = Array.from(text).filter(containsHan);
  const detail = query.data;
  const savedWord = detail?.savedWord;

  function practiseSaying() {
    const hasPinyinPerCharacter = detail?.syllables.length === Array.from(text).length;
    onClose();
    navigation.navigate('SayIt', {
      text,
      words: hasPinyinPerCharacter ? [{ text, pinyin: detail.syllables }] : undefined,
    });
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" icon="mic" label={t('sheet.sayIt')} onPress={practiseSaying} />
      {savedWord ? (
        <Button
          variant="secondary"
          icon="checkmark"
          label={t('sheet.saved')}
          accessibilityLabel={t('sheet.savedLabel')}
          loading={removal.isPending}
          onPress={() => void removal.removeWord(savedWord)}
        />
      ) : (
        <Button
          icon="bookmark"
          label={t('sheet.save')}
          loading={saveWord.isPending}
          onPress={() => saveWord.mutate(word, { onSuccess: () => triggerHaptic('success') })}
        />
      )}
    </ButtonRow>
  );

  // Tracing a stroke must not scroll the sheet.
  if (strokeIndex !== undefined) {
    return (
      <Sheet visible scroll={false} accessibilityLabel={text} onClose={onClose}>
        <StrokeOrder
          characters={characters}
          selectedIndex={strokeIndex}
          onSelect={setStrokeIndex}
          onBack={() => setStrokeIndex(undefined)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet visible accessibilityLabel={text} onClose={onClose} footer={footer}>
      <View style={styles.header}>
        <CharacterTiles
          characters={characters}
          size={getTileSize(characters.length)}
          onPress={setStrokeIndex}
        />
        <View style={styles.actions}>
          <ListenButton text={text} />
          <ListenButton text={text} slow />
          <IconButton
            variant="raised"
            icon="pencil"
            label={t('strokes.title')}
            onPress={() => setStrokeIndex(0)}
          />
        </View>
      </View>
      <View style={styles.meanings}>
        <Text role="heading" variant="prompt">
          {detail?.pinyin ?? word.pinyin}
        </Text>
        <WordMeanings text={text} query={query} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  meanings: { gap: spacing.xs },
});
