import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import { Text } from '@/components/ui/text';
import { DISABLED_OPACITY, spacing } from '@/constants/theme';

import { PracticeGrid } from './practice-grid';

interface CharacterTilesProps {
  characters: string[];
  size: number;
  selectedIndex?: number;
  onPress: (index: number) => void;
}

/** Each character on practice paper. A tile opens its character's stroke order. */
export function CharacterTiles({ characters, size, selectedIndex, onPress }: CharacterTilesProps) {
  const { t } = useTranslation('words');
  return (
    <DirectionView direction="ltr" style={styles.tiles}>
      {characters.map((character, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t('strokes.openCharacter', { character })}
          accessibilityState={{ selected: index === selectedIndex }}
          onPress={() => onPress(index)}
          style={({ pressed }) => [
            styles.tile,
            { width: size, height: size },
            pressed && styles.pressed,
          ]}
        >
          <PracticeGrid size={size} isSelected={index === selectedIndex} />
          <Text allowFontScaling={false} style={{ fontSize: size * 0.7, lineHeight: size * 0.93 }}>
            {character}
          </Text>
        </Pressable>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { alignItems: 'center' },
  pressed: { opacity: DISABLED_OPACITY },
});
