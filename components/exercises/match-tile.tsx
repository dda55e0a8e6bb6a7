import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VerdictIcon } from './option-tile';

import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';
import { useTheme } from '@/hooks/use-theme';

interface MatchTileProps {
  label: string;
  /** The number that this tile shares with its partner. */
  pairNumber: number | undefined;
  isActive: boolean;
  /** Undefined before Check. */
  isCorrect: boolean | undefined;
  onPress(): void;
  children: ReactNode;
}

function getTone({ pairNumber, isActive, isCorrect }: MatchTileProps) {
  if (isCorrect !== undefined) return isCorrect ? 'success' : 'danger';
  if (isActive) return 'selected';
  return pairNumber === undefined ? 'surface' : 'panel';
}

export function MatchTile(props: MatchTileProps) {
  const { label, pairNumber, isActive, isCorrect } = props;
  const { t } = useTranslation('exercise');
  const { colors } = useTheme();
  const isVeryNarrow = useIsVeryNarrow();
  const isChecked = isCorrect !== undefined;
  const answer = pairNumber ? t('match.paired', { tile: label, number: pairNumber }) : label;

  return (
    <RaisedPressable
      aria-label={isChecked ? t(`verdicts.${isCorrect ? 'correct' : 'wrong'}`, { answer }) : answer}
      // ARIA has no selected state for a button; iOS and Android do.
      accessibilityState={{ selected: isActive }}
      tone={getTone(props)}
      isFlat={pairNumber !== undefined}
      disabled={isChecked}
      isDimmed={false}
      onPress={props.onPress}
      style={styles.tile}
      faceStyle={[styles.face, isVeryNarrow && styles.belowBadges]}
    >
      {props.children}
      {pairNumber !== undefined && (
        <View style={[styles.number, { backgroundColor: colors.inverseSurface }]}>
          <Text variant="label" color="inverseText" maxFontSizeMultiplier={1.3}>
            {pairNumber}
          </Text>
        </View>
      )}
      {isChecked && (
        <View style={styles.verdict}>
          <VerdictIcon isCorrect={isCorrect} />
        </View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  face: {
    flexGrow: 1,
    minHeight: 92,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  belowBadges: { paddingTop: spacing.xxl, paddingHorizontal: spacing.xs },
  number: {
    position: 'absolute',
    top: 6,
    start: 6,
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
  verdict: { position: 'absolute', top: 6, end: 6 },
});
