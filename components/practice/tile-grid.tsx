import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IllustrationTile, type IllustrationName } from '@/components/ui/illustration';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** Lays tiles out in two columns, or as rows in a narrow line. */
export function TileGrid({ children }: PropsWithChildren) {
  const isSingleColumn = useIsNarrow();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={isSingleColumn ? styles.fullCell : styles.halfCell}>{child}</View>
      ))}
    </View>
  );
}

interface TileProps {
  illustration: IllustrationName;
  tone: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function Tile({ illustration, tone, title, subtitle, onPress }: TileProps) {
  const isRow = useIsNarrow();
  return (
    <RaisedPressable
      onPress={() => onPress()}
      style={styles.tile}
      faceStyle={[styles.face, isRow && styles.row]}
    >
      <IllustrationTile name={illustration} tone={tone} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
  tile: { flexGrow: 1 },
  face: { padding: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flexShrink: 1 },
});
