import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExerciseText } from './exercise-text';
import type { Exercise } from './types';

import { ListenButton } from '@/components/audio/listen-button';
import { VoiceBubble } from '@/components/audio/voice-bubble';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import { containsHan } from '@/utils/annotated-layout';
import { countCodePoints } from '@/utils/text';

/** A longer reference text is a passage, which has no listen button. */
const MAX_SENTENCE_LENGTH = 30;
/** A longer text is set smaller, so that the answers stay in view. */
const MAX_LARGE_TEXT_LENGTH = 16;

interface ExercisePromptProps {
  exercise: Exercise;
  /** Shows the text of the audio, and allows help that would give the answer away. */
  isRevealed: boolean;
  allowLookup: boolean;
  isCompact?: boolean;
}

function useInstruction({ prompt, promptKey, type }: Exercise): string {
  const { t } = useTranslation('exercise');
  if (prompt) return prompt;
  const instructions: Partial<Record<string, string>> = t('prompts', { returnObjects: true });
  return instructions[promptKey ?? type] ?? instructions[type] ?? '';
}

/** The instruction, the audio to listen to and the text to read. */
export function ExercisePrompt(props: ExercisePromptProps) {
  const { exercise, isRevealed, allowLookup, isCompact } = props;
  const { referenceText, audioText, promptAudioUrl } = exercise;
  const instruction = useInstruction(exercise);
  const hasAudio = Boolean(promptAudioUrl || audioText);
  const panelTexts = [isRevealed && audioText !== referenceText && audioText, referenceText];

  function renderPanel(text: string) {
    const length = countCodePoints(text);
    const isSentence = length <= MAX_SENTENCE_LENGTH;
    // Hearing the text would answer a question about its reading.
    const canListen = isSentence && !hasAudio && (allowLookup || !exercise.hidePinyin);
    return (
      <Card key={text} tone="panel" style={styles.panel}>
        <View style={styles.text}>
          <ExerciseText
            exercise={exercise}
            text={text}
            size={length <= MAX_LARGE_TEXT_LENGTH && !isCompact ? 'sentence' : 'passage'}
            allowLookup={allowLookup}
          />
        </View>
        {canListen && !isCompact && containsHan(text) && <ListenButton text={text} />}
      </Card>
    );
  }

  return (
    <>
      <View role="heading">
        <ExerciseText
          exercise={exercise}
          text={instruction}
          size={isCompact ? 'option' : 'prompt'}
          allowLookup={allowLookup}
        />
      </View>
      {hasAudio && <VoiceBubble uri={promptAudioUrl} text={audioText} hasSlowReplay />}
      {panelTexts.map((text) => (text ? renderPanel(text) : null))}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
