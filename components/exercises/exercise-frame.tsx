import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CheckFeedback, getFeedbackTone } from './check-feedback';
import { ExercisePrompt } from './exercise-prompt';
import { SkillBadge } from './skill-badge';
import { useStep } from './step-context';

import { AskWhyButton } from '@/components/assistant/ask-why-button';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { FULL_SCORE } from '@/utils/objective-scoring';

interface ExerciseFrameProps {
  children?: ReactNode;
  /** Enables Check, or Next for a type that is marked later. */
  canContinue?: boolean;
  /** Shown beside the main button. */
  secondaryAction?: ReactNode;
  /** Replaces the main button. Use `useStep` inside it. */
  footer?: ReactNode;
  hidesPrompt?: boolean;
  /** Scrolls to the end whenever the content or the footer grows. */
  followsContent?: boolean;
}

function StepActions({ canContinue, secondaryAction }: ExerciseFrameProps) {
  const { t } = useTranslation('exercise');
  const { mode, isCheckable, nextLabel, isSaving, commit, skip } = useStep();
  const mainButton = (
    <Button
      label={isCheckable ? t('check') : nextLabel}
      disabled={!canContinue}
      loading={isSaving}
      onPress={() => commit()}
    />
  );
  const unknownButton = mode === 'placement' && (
    <Button label={t('dontKnow')} variant="secondary" onPress={() => skip()} />
  );
  const otherButton = secondaryAction || unknownButton;
  if (!otherButton) return mainButton;
  return (
    <ButtonRow>
      {otherButton}
      {mainButton}
    </ButtonRow>
  );
}

function CheckedActions() {
  const { exercise, mode, score, response, nextLabel, advance } = useStep();
  const canAskWhy = response !== undefined && score !== FULL_SCORE && mode !== 'preview';
  return (
    <ButtonRow>
      {canAskWhy && <AskWhyButton mistake={{ exercise, response }} isStepAction />}
      <Button label={nextLabel} variant="secondary" onPress={advance} />
    </ButtonRow>
  );
}

/** The layout of every exercise: skill, prompt, the view's content and the pinned action. */
export function ExerciseFrame(props: ExerciseFrameProps) {
  const { t } = useTranslation('exercise');
  const { exercise, mode, header, score, isCheckable, skip } = useStep();
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const isChecked = score !== undefined;
  const isInline = header === undefined;
  const canSkip = !isChecked && !isInline && mode !== 'placement';

  const content = (
    <View style={styles.content}>
      <View style={styles.badgeRow}>
        <SkillBadge skill={exercise.skill} />
        {canSkip && <Button label={t('skip')} variant="text" size="small" onPress={() => skip()} />}
      </View>
      {!props.hidesPrompt && (
        <ExercisePrompt
          exercise={exercise}
          isRevealed={isChecked}
          allowLookup={mode !== 'placement' && (isChecked || !isCheckable)}
        />
      )}
      {props.children}
    </View>
  );
  const footer = isChecked ? (
    <>
      <CheckFeedback exercise={exercise} score={score} />
      <CheckedActions />
    </>
  ) : (
    (props.footer ?? <StepActions {...props} />)
  );
  const footerTone = isChecked ? getFeedbackTone(score) : undefined;

  if (isInline) {
    return (
      <View style={styles.content}>
        {content}
        {footerTone ? <Card tone={footerTone}>{footer}</Card> : isCheckable && footer}
      </View>
    );
  }
  return (
    <Screen
      header={header}
      footer={footer}
      footerTone={footerTone}
      scrollRef={scrollRef}
      // The feedback can cover the marked answers, which come last.
      onResize={() =>
        (props.followsContent || isChecked) && scrollRef.current?.scrollToEnd({ animated })
      }
    >
      {content}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  badgeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
  },
});
