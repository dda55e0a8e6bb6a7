import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { fonts, MIN_TOUCH_SIZE, OUTLINE_WIDTH, spacing } from '@/constants/theme';
import { useDisplay } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';
import { parseScore, stepScore } from '@/utils/review';

/** Where the buttons start from when there is no score yet. */
const STARTING_SCORE = 70;

interface ScoreStepperProps {
  value: string;
  onChange: (value: string) => void;
}

/** The buttons move in fives; any other score is typed. */
export function ScoreStepper({ value, onChange }: ScoreStepperProps) {
  const { t } = useTranslation('submissions');
  const display = useDisplay();
  const { colors, scheme } = useTheme();
  const score = parseScore(value);
  const isInvalid = score === undefined && value !== '';
  const changeScore = (direction: 1 | -1) =>
    onChange(String(stepScore(score ?? STARTING_SCORE, direction)));

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('review.lowerScore')}
        variant="raised"
        disabled={score === 0}
        onPress={() => changeScore(-1)}
      />
      <display.TextInput
        aria-label={t('review.finalScore')}
        value={value}
        onChangeText={onChange}
        placeholder="–"
        placeholderTextColor={colors.textSecondary}
        inputMode="numeric"
        keyboardAppearance={scheme}
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={[
          styles.input,
          { color: isInvalid ? colors.danger : colors.text, borderColor: colors.divider },
        ]}
      />
      <IconButton
        icon="add"
        label={t('review.raiseScore')}
        variant="raised"
        disabled={score === 100}
        onPress={() => changeScore(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    width: 64,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderBottomWidth: OUTLINE_WIDTH,
    fontFamily: fonts.black,
    fontSize: 28,
    textAlign: 'center',
  },
});
