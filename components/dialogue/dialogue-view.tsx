import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseFrame } from '@/components/exercises/exercise-frame';
import { useStep } from '@/components/exercises/step-context';
import type { ExerciseViewProps } from '@/components/exercises/types';
import { SampleLabel } from '@/components/feedback/sample-label';
import { TrialMarking } from '@/components/feedback/trial-marking';
import { Button, ButtonRow } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { EMPTY_SETUP, useDialogue, type Dialogue } from '@/hooks/use-dialogue';

import { DialogueComposer } from './dialogue-composer';
import { DialogueReview } from './dialogue-review';
import { DialogueStatus } from './dialogue-status';
import { ScenarioCard } from './scenario-card';
import { TurnBubble } from './turn-bubble';

function EndedActions({ dialogue }: { dialogue: Dialogue }) {
  const { t } = useTranslation('marking');
  const { nextLabel, isSaving, commit } = useStep();
  function commitDialogue() {
    dialogue.discardDrafts();
    commit();
  }
  return (
    <ButtonRow>
      {dialogue.hasTurnsLeft && (
        <Button label={t('dialogue.keepTalking')} variant="secondary" onPress={dialogue.resume} />
      )}
      <Button label={nextLabel} loading={isSaving} onPress={commitDialogue} />
    </ButtonRow>
  );
}

export function DialogueView({ exercise, mode, value, onChange, submissionId }: ExerciseViewProps) {
  const { scenario = '', dialogue: setup = EMPTY_SETUP } = exercise;
  const dialogue = useDialogue({
    scenario,
    setup,
    savedTurns: value?.response.turns,
    onTurnsChange: (turns) => onChange({ response: { turns } }),
    draftKey: submissionId && `dialogue/${exercise.id}`,
  });
  const [isSpeaking, setIsSpeaking] = useState(false);
  const { turns, isEnded, studentTurnCount, hint } = dialogue;
  const hasAiOutput = studentTurnCount > 0 || hint.isSuccess;

  return (
    <ExerciseFrame
      followsContent={hasAiOutput || isSpeaking}
      footer={
        isEnded ? (
          <EndedActions dialogue={dialogue} />
        ) : (
          <DialogueComposer
            dialogue={dialogue}
            isSpeaking={isSpeaking}
            onChangeSpeaking={setIsSpeaking}
          />
        )
      }
    >
      <ScenarioCard scenario={scenario} setup={setup} />
      {hasAiOutput && <SampleLabel />}
      <View role="log" aria-live="polite" style={styles.turns}>
        {turns.map((turn, index) => (
          <TurnBubble
            key={index}
            exercise={exercise}
            turn={turn}
            annotations={dialogue.annotations}
          />
        ))}
      </View>
      <DialogueStatus dialogue={dialogue} />
      {mode === 'preview' && isEnded && (
        <TrialMarking exercise={exercise} response={{ turns }} Review={DialogueReview} />
      )}
    </ExerciseFrame>
  );
}

const styles = StyleSheet.create({
  turns: { gap: spacing.md },
});
