import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseFrame } from './exercise-frame';
import { ExerciseText } from './exercise-text';
import { PairLine, PairStart } from './match-review';
import { MatchTile } from './match-tile';
import type { ExerciseViewProps } from './types';

import { SectionLabel } from '@/components/ui/section-label';
import { spacing } from '@/constants/theme';
import { shuffleRightTiles } from '@/utils/objective-scoring';
import {
  findTileIndexes,
  selectMatchTile,
  type MatchSelection,
  type TileAddress,
} from '@/utils/tile-selection';

export function MatchView({ exercise, value, onChange, isChecked }: ExerciseViewProps) {
  const { t } = useTranslation('exercise');
  const pairs = exercise.pairs ?? [];
  const rightTexts = useMemo(() => shuffleRightTiles(exercise), [exercise]);
  const [selection, setSelection] = useState<MatchSelection>(() => ({
    links: findTileIndexes(rightTexts, value?.response.matches ?? pairs.map(() => '')),
  }));
  const { links, active } = selection;
  const isPairCorrect = (index: number) => value?.response.matches?.[index] === pairs[index]?.right;
  const missedPairs = pairs.filter((_pair, index) => !isPairCorrect(index));

  function selectTile(tile: TileAddress) {
    const nextSelection = selectMatchTile(selection, tile);
    setSelection(nextSelection);
    const matches = nextSelection.links.map((link) => rightTexts[link ?? -1] ?? '');
    onChange({ response: { matches } });
  }

  function getTileProps(tile: TileAddress) {
    const leftIndex = tile.side === 'left' ? tile.index : links.indexOf(tile.index);
    const isPaired = links[leftIndex] !== undefined;
    return {
      pairNumber: isPaired ? leftIndex + 1 : undefined,
      isActive: active?.side === tile.side && active.index === tile.index,
      isCorrect: isChecked ? isPairCorrect(leftIndex) : undefined,
      onPress: () => selectTile(tile),
    };
  }

  return (
    <ExerciseFrame canContinue={links.length > 0 && !links.includes(undefined)}>
      {pairs.map((pair, index) => (
        <View key={index} style={styles.row}>
          <MatchTile
            label={pair.left || t('match.picture', { number: index + 1 })}
            {...getTileProps({ side: 'left', index })}
          >
            <PairStart exercise={exercise} pair={pair} isLarge />
          </MatchTile>
          <MatchTile label={rightTexts[index] ?? ''} {...getTileProps({ side: 'right', index })}>
            <ExerciseText exercise={exercise} text={rightTexts[index] ?? ''} size="tile" />
          </MatchTile>
        </View>
      ))}
      {isChecked && missedPairs.length > 0 && (
        <>
          <SectionLabel label={t('match.corrections')} />
          {missedPairs.map((pair, index) => (
            <PairLine key={index} exercise={exercise} pair={pair} match={pair.right} />
          ))}
        </>
      )}
    </ExerciseFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
