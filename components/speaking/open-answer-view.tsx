import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FreeSpeechView } from './free-speech-view';
import { SkipWithoutMicrophone } from './read-aloud-view';

import { MicrophoneNeeded } from '@/components/audio/microphone-needed';
import type { ExerciseViewProps } from '@/components/exercises/types';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { FreeView } from '@/components/writing/free-view';

const INPUT_METHODS = ['speak', 'type'] as const;
type InputMethod = (typeof INPUT_METHODS)[number];

function getInitialMethod({ exercise, value }: ExerciseViewProps): InputMethod {
  if (value?.audioUri) return 'speak';
  return value?.response.text || exercise.skill !== 'speak' ? 'type' : 'speak';
}

/**
 * An answer in the learner's own words. Free expression can be spoken or typed; a speaking exercise
 * offers typing only without a microphone.
 */
export function OpenAnswerView(props: ExerciseViewProps) {
  const { exercise, mode, value, onChange } = props;
  const { t } = useTranslation('speaking');
  const [method, setMethod] = useState(() => getInitialMethod(props));
  // The server marks the recording if there is one, so it leaves the answer while the learner types.
  const [detachedAudioUri, setDetachedAudioUri] = useState<string>();
  const isSpeakingExercise = exercise.type === 'speaking';

  function changeMethod(nextMethod: InputMethod) {
    if (nextMethod === method) return;
    setMethod(nextMethod);
    setDetachedAudioUri(value?.audioUri);
    if (value) onChange({ response: value.response, audioUri: detachedAudioUri });
  }

  const methodPicker = (!isSpeakingExercise || method === 'type') && (
    <SegmentedControl
      accessibilityLabel={t('answerBy.label')}
      options={INPUT_METHODS.map((option) => ({ value: option, label: t(`answerBy.${option}`) }))}
      value={method}
      onChange={changeMethod}
    />
  );
  // A spoken answer says nothing about the level of a learner's writing.
  if (mode === 'placement' && exercise.skill === 'write') return <FreeView {...props} />;
  if (method === 'type') return <FreeView {...props}>{methodPicker}</FreeView>;

  // A typed answer says nothing about the level of a learner's speaking.
  const deniedContent =
    isSpeakingExercise && mode === 'placement' ? (
      <SkipWithoutMicrophone />
    ) : (
      <>
        <MicrophoneNeeded message={t('microphoneTypeHint')} />
        <Button label={t('typeInstead')} onPress={() => changeMethod('type')} />
      </>
    );
  return (
    <FreeSpeechView {...props} deniedContent={deniedContent}>
      {methodPicker}
    </FreeSpeechView>
  );
}
