import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SideMascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

const STEPS = ['createClass', 'publish', 'invite'] as const;

type Step = (typeof STEPS)[number];

/** The three steps from a new class to homework in students' hands. */
export function FirstRunSteps({ isDone }: { isDone: Record<Step, boolean> }) {
  const { t } = useTranslation('teaching');
  const nextStep = STEPS.find((step) => !isDone[step]);
  if (!nextStep) return null;

  return (
    <Card tone="panel" style={styles.card}>
      <SideMascot pose={isDone.publish ? 'cheer' : 'idle'} size={64} />
      <View role="list" style={styles.steps}>
        {STEPS.map((step) => (
          <View key={step} role="listitem" style={styles.step}>
            <Icon
              name={isDone[step] ? 'checkmark-circle' : 'ellipse-outline'}
              color={isDone[step] ? 'success' : 'textSecondary'}
              size={20}
            />
            <View style={styles.texts}>
              <Text
                variant={step === nextStep ? 'rowTitle' : 'body'}
                color={step === nextStep ? 'text' : 'textSecondary'}
                accessibilityHint={isDone[step] ? t('firstRun.done') : undefined}
              >
                {t(`firstRun.${step}.title`)}
              </Text>
              {step === nextStep && <Text variant="caption">{t(`firstRun.${step}.hint`)}</Text>}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  steps: { flex: 1, gap: spacing.sm },
  step: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
