import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** `correct`, `wrong` and `unused` are the states after Check. */
export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong' | 'unused';

const APPEARANCES = {
  idle: { tone: 'surface', color: 'text' },
  selected: { tone: 'selected', color: 'text' },
  correct: { tone: 'success', color: 'success' },
  wrong: { tone: 'danger', color: 'danger' },
  unused: { tone: 'surface', color: 'textSecondary' },
} as const;

export function getOptionState(option: {
  isChecked: boolean;
  isSelected: boolean;
  isCorrect: boolean;
}): OptionState {
  if (!option.isChecked) return option.isSelected ? 'selected' : 'idle';
  if (option.isCorrect) return 'correct';
  return option.isSelected ? 'wrong' : 'unused';
}

export function VerdictIcon({ isCorrect }: { isCorrect: boolean }) {
  return (
    <Icon
      name={isCorrect ? 'checkmark-circle' : 'close-circle'}
      size={24}
      color={isCorrect ? 'success' : 'danger'}
    />
  );
}

interface OptionTileProps {
  /** A letter or sign in the box before the text. */
  marker: string;
  label: string;
  state: OptionState;
  onPress(): void;
  renderText(color: ColorName): ReactNode;
}

export function OptionTile({ marker, label, state, onPress, renderText }: OptionTileProps) {
  const { t } = useTranslation('exercise');
  const { colors } = useTheme();
  const { tone, color } = APPEARANCES[state];
  const hasVerdict = state === 'correct' || state === 'wrong';
  const isOpen = state === 'idle' || state === 'selected';

  return (
    <RaisedPressable
      role="radio"
      aria-checked={state === 'selected'}
      aria-label={hasVerdict ? t(`verdicts.${state}`, { answer: label }) : label}
      tone={tone}
      isFlat={state === 'unused'}
      disabled={!isOpen}
      isDimmed={false}
      onPress={onPress}
      faceStyle={styles.face}
    >
      <View style={[styles.marker, { borderColor: colors[color] }]}>
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.2}>
          {marker}
        </Text>
      </View>
      <View style={styles.text}>{renderText(color)}</View>
      {hasVerdict && <VerdictIcon isCorrect={state === 'correct'} />}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radius.badge,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
