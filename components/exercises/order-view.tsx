import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerLine } from './answer-line';
import { ExerciseFrame } from './exercise-frame';
import { ExerciseText } from './exercise-text';
import { OrderedSentence } from './order-review';
import type { ExerciseViewProps } from './types';
import { WordChip } from './word-chip';

import { DirectionView } from '@/components/ui/direction-view';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';
import { useTheme } from '@/hooks/use-theme';
import { isAcceptedOrder, shuffleChips } from '@/utils/objective-scoring';
import { findInsertionIndex, findTileIndexes, type Point, type Rect } from '@/utils/tile-selection';

function measureView(view: View | null | undefined): Promise<Rect> {
  return new Promise((resolve) => {
    view?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}

export function OrderView({ exercise, value, onChange, isChecked }: ExerciseViewProps) {
  const { t } = useTranslation('exercise');
  const { colors } = useTheme();
  const isShort = useIsShort();
  const chips = useMemo(() => shuffleChips(exercise), [exercise]);
  const [sentence, setSentence] = useState(() =>
    findTileIndexes(chips, value?.response.words ?? []).filter((index) => index !== undefined),
  );
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const sentenceView = useRef<View>(null);
  const chipViews = useRef(new Map<number, View | null>());
  const isCorrect = isAcceptedOrder(exercise, value?.response.words ?? []);
  const checkedTone = isCorrect ? 'success' : 'danger';
  const isDraggingFromSentence = draggedIndex !== undefined && sentence.includes(draggedIndex);

  /** An `insertionIndex` of undefined returns the chip to the word bank. */
  function moveChip(chipIndex: number, insertionIndex: number | undefined) {
    const nextSentence = sentence.filter((index) => index !== chipIndex);
    if (insertionIndex !== undefined) nextSentence.splice(insertionIndex, 0, chipIndex);
    setSentence(nextSentence);
    onChange({ response: { words: nextSentence.map((index) => chips[index] ?? '') } });
  }

  async function dropChip(chipIndex: number, translation: Point | null) {
    setDraggedIndex(undefined);
    if (!translation) return;
    const otherIndexes = sentence.filter((index) => index !== chipIndex);
    const [area, chip, otherChips] = await Promise.all([
      measureView(sentenceView.current),
      measureView(chipViews.current.get(chipIndex)),
      Promise.all(otherIndexes.map((index) => measureView(chipViews.current.get(index)))),
    ]);
    const point = {
      x: chip.x + chip.width / 2 + translation.x,
      y: chip.y + chip.height / 2 + translation.y,
    };
    const isOverSentence = point.y <= area.y + area.height + spacing.md;
    moveChip(chipIndex, isOverSentence ? findInsertionIndex(otherChips, point) : undefined);
  }

  function renderChip(chipIndex: number) {
    const word = chips[chipIndex] ?? '';
    const isPlaced = sentence.includes(chipIndex);
    return (
      <WordChip
        key={chipIndex}
        ref={(view) => void (view && chipViews.current.set(chipIndex, view))}
        label={word}
        hint={t(isPlaced ? 'order.removeHint' : 'order.addHint')}
        tone={isChecked ? checkedTone : 'surface'}
        isLocked={isChecked}
        isDragged={chipIndex === draggedIndex}
        onPress={() => moveChip(chipIndex, isPlaced ? undefined : sentence.length)}
        onDragStart={() => setDraggedIndex(chipIndex)}
        onDragEnd={(translation) => void dropChip(chipIndex, translation)}
      >
        <ExerciseText exercise={exercise} text={word} size="tile" />
      </WordChip>
    );
  }

  /** Keeps a placed chip's space in the word bank, so that the other chips do not move. */
  function renderSlot(chipIndex: number) {
    return (
      <View key={chipIndex} aria-hidden style={[styles.slot, { backgroundColor: colors.divider }]}>
        <View style={styles.invisible}>
          <ExerciseText exercise={exercise} text={chips[chipIndex] ?? ''} size="tile" />
        </View>
      </View>
    );
  }

  return (
    <ExerciseFrame canContinue={chips.length > 0 && sentence.length === chips.length}>
      <View
        ref={sentenceView}
        collapsable={false}
        role="group"
        aria-label={t('order.sentence')}
        style={[
          styles.sentence,
          { minHeight: isShort ? 96 : 168 },
          isDraggingFromSentence && styles.raised,
          { borderColor: draggedIndex === undefined ? colors.gridLine : colors.primary },
        ]}
      >
        <DirectionView direction="ltr" style={styles.chips}>
          {sentence.map(renderChip)}
        </DirectionView>
        {sentence.length === 0 && (
          <Text color="textSecondary" align="center" style={styles.hint}>
            {t('order.hint')}
          </Text>
        )}
      </View>
      {!isChecked && (
        <View role="group" aria-label={t('order.words')} style={[styles.chips, styles.bank]}>
          {chips.map((_word, index) =>
            sentence.includes(index) ? renderSlot(index) : renderChip(index),
          )}
        </View>
      )}
      {isChecked && !isCorrect && (
        <AnswerLine label={t('review.expected')} isCorrect>
          <OrderedSentence exercise={exercise} words={exercise.answer?.orders?.[0] ?? []} />
        </AnswerLine>
      )}
    </ExerciseFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sentence: {
    padding: spacing.sm,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  raised: { zIndex: 1 },
  hint: { marginVertical: 'auto', paddingHorizontal: spacing.lg },
  bank: { justifyContent: 'center', paddingTop: spacing.sm },
  slot: {
    minWidth: 52,
    maxWidth: '100%',
    paddingHorizontal: spacing.md + OUTLINE_WIDTH,
    paddingVertical: spacing.xs + OUTLINE_WIDTH * 2,
    borderRadius: radius.control,
  },
  invisible: { opacity: 0 },
});
