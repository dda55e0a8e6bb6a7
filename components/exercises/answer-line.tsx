import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VerdictIcon } from './option-tile';
import type { AnswerReviewProps } from './types';

import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface AnswerLineProps {
  label?: string;
  isCorrect: boolean;
  children: ReactNode;
}

/** An answer on a tinted background, with a tick or a cross. */
export function AnswerLine({ label, isCorrect, children }: AnswerLineProps) {
  const { colors } = useTheme();
  const backgroundColor = isCorrect ? colors.successBackground : colors.dangerBackground;
  return (
    <View style={[styles.line, { backgroundColor }]}>
      <View style={styles.texts}>
        {label !== undefined && (
          <Text variant="caption" color={isCorrect ? 'success' : 'danger'}>
            {label}
          </Text>
        )}
        {children}
      </View>
      <VerdictIcon isCorrect={isCorrect} />
    </View>
  );
}

interface AnswerComparisonProps extends Pick<AnswerReviewProps, 'audience'> {
  isCorrect: boolean;
  /** Absent if the exercise was not answered. */
  given?: ReactNode;
  /** Absent if the server withholds the key. */
  expected?: ReactNode;
}

/** The student's answer and, if it is wrong, the correct one. */
export function AnswerComparison({ audience, isCorrect, given, expected }: AnswerComparisonProps) {
  const { t } = useTranslation('exercise');
  return (
    <>
      {given ? (
        <AnswerLine label={t(`review.given.${audience}`)} isCorrect={isCorrect}>
          {given}
        </AnswerLine>
      ) : null}
      {!isCorrect && expected ? (
        <AnswerLine label={t('review.expected')} isCorrect>
          {expected}
        </AnswerLine>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  texts: { flex: 1, gap: 2 },
});
