import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnnotatedText, type CharacterMark } from '@/components/chinese/annotated-text';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-sync';
import type { Schemas } from '@/services/api/client';
import { listChineseTexts, setReading } from '@/utils/exercise-readings';

import { ReadingSheet } from './reading-sheet';
import type { ExerciseFormProps } from './types';

interface PinyinSectionProps extends Pick<ExerciseFormProps, 'content' | 'onChange'> {
  annotations?: Schemas['Annotations'];
}

const CHOSEN_MARK: CharacterMark = { color: 'link', underline: true };

/** Shows the pinyin of every Chinese string of the exercise, and lets the teacher change a reading. */
export function PinyinSection({ content, onChange, annotations }: PinyinSectionProps) {
  const { t } = useTranslation('words');
  const isOnline = useIsOnline();
  const [selection, setSelection] = useState<{ text: string; index: number }>();
  const readings = content.readings ?? [];
  const texts = listChineseTexts(content);
  if (texts.length === 0) return null;

  const getMarks = (text: string) =>
    Object.fromEntries(
      readings.filter((reading) => reading.text === text).map(({ index }) => [index, CHOSEN_MARK]),
    );
  const listPinyin = (text: string) =>
    annotations?.[text]?.flatMap((word) => word.pinyin ?? Array.from(word.text, () => ''));

  return (
    <>
      <SectionLabel label={t('readings.title')} />
      <Card tone="panel" style={styles.card}>
        {texts.map((text, textIndex) => (
          <AnnotatedText
            key={textIndex}
            text={text}
            words={annotations?.[text]}
            size={28}
            showPinyin
            marks={getMarks(text)}
            onPressCharacter={(index) => setSelection({ text, index })}
          />
        ))}
        <Text variant="caption" color="textSecondary">
          {t(isOnline ? 'readings.hint' : 'readings.offline')}
        </Text>
      </Card>
      {selection && (
        <ReadingSheet
          character={Array.from(selection.text)[selection.index] ?? ''}
          pinyin={listPinyin(selection.text)?.[selection.index]}
          isChosen={selection.index in getMarks(selection.text)}
          onChoose={(pinyin) => {
            onChange({ readings: setReading(readings, selection, pinyin) });
            setSelection(undefined);
          }}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
