import { useTranslation } from 'react-i18next';

import { RecordedAnswerFrame } from './recorded-answer-frame';
import { ScoringStatus } from './scoring-status';
import { SpeakingTarget } from './speaking-target';
import { SpeechFeedback } from './speech-feedback';

import { MicrophoneNeeded } from '@/components/audio/microphone-needed';
import { ExercisePrompt } from '@/components/exercises/exercise-prompt';
import { useStep } from '@/components/exercises/step-context';
import type { Exercise, ExerciseViewProps } from '@/components/exercises/types';
import { Button } from '@/components/ui/button';
import type { SpeechTarget } from '@/hooks/use-speech';
import { useSpeechAttempt } from '@/hooks/use-speech-attempt';

function buildTarget({ speakingMode, referenceText, readings = [] }: Exercise): SpeechTarget {
  const overrides = readings.filter((reading) => reading.text === referenceText);
  return {
    mode: speakingMode ?? 'sentence',
    text: referenceText,
    readings: Object.fromEntries(overrides.map(({ index, pinyin }) => [index, pinyin])),
  };
}

export function SkipWithoutMicrophone() {
  const { t } = useTranslation('speaking');
  const { skip } = useStep();
  return (
    <>
      <MicrophoneNeeded message={t('microphoneSkipHint')} />
      <Button label={t('skipWithoutMicrophone')} onPress={() => skip('no_microphone')} />
    </>
  );
}

/** A speaking exercise with a text to say. Placement gives neither a model nor feedback. */
export function ReadAloudView({ exercise, mode, value, onChange }: ExerciseViewProps) {
  const { referenceText: text = '', promptAudioUrl: modelUrl } = exercise;
  const isPlacement = mode === 'placement';
  const attempt = useSpeechAttempt({
    audioUri: value?.audioUri,
    onRecorded: (audioUri) => onChange({ response: {}, audioUri }),
    target: isPlacement ? undefined : buildTarget(exercise),
  });
  const words = exercise.annotations[text];

  return (
    <RecordedAnswerFrame attempt={attempt} hidesPrompt deniedContent={<SkipWithoutMicrophone />}>
      {attempt.result ? (
        <SpeechFeedback
          result={attempt.result}
          audioUri={attempt.audioUri}
          modelUrl={modelUrl}
          words={words}
        />
      ) : (
        <>
          <ExercisePrompt
            exercise={{ ...exercise, referenceText: undefined, promptAudioUrl: undefined }}
            isRevealed={false}
            allowLookup={!isPlacement}
          />
          <SpeakingTarget
            text={text}
            words={words}
            modelUrl={modelUrl}
            showPinyin={exercise.hidePinyin ? false : undefined}
            allowLookup={!isPlacement && !exercise.disableLookup}
            canListen={!isPlacement && attempt.needsRecording}
          />
          {!attempt.needsRecording && (
            <ScoringStatus
              attempt={attempt}
              isMarkedLater={mode !== 'preview' && mode !== 'review'}
            />
          )}
        </>
      )}
    </RecordedAnswerFrame>
  );
}
