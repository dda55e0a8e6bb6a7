import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useCharacterStrokes } from '@/hooks/use-dictionary';
import { ApiError } from '@/services/api/errors';

import { CharacterTiles } from './character-tiles';
import { CANVAS_SIZE, StrokePractice } from './stroke-practice';

interface StrokeOrderProps {
  characters: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onBack: () => void;
}

export function StrokeOrder({ characters, selectedIndex, onSelect, onBack }: StrokeOrderProps) {
  const { t } = useTranslation(['words', 'common']);
  const character = characters[selectedIndex] ?? '';
  const query = useCharacterStrokes(character);
  const isUnavailable = query.error instanceof ApiError && query.error.code === 'not_found';
  const skeleton = (
    <View role="progressbar" aria-label={t('common:loading')} style={styles.skeleton}>
      <Skeleton width={CANVAS_SIZE} height={CANVAS_SIZE} />
      <Skeleton width="100%" height={100} />
    </View>
  );
  return (
    <>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common:actions.back')} onPress={onBack} />
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <CharacterTiles
            characters={characters}
            size={MIN_TOUCH_SIZE}
            selectedIndex={selectedIndex}
            onPress={onSelect}
          />
        </ScrollView>
      </View>
      {isUnavailable ? (
        <EmptyState pose="think" title={t('strokes.unavailable')} />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {(strokes) => <StrokePractice key={character} character={character} strokes={strokes} />}
        </QueryState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeleton: { alignItems: 'center', gap: spacing.md },
});
