import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptRecorder } from '@/components/speaking/attempt-recorder';
import { ScoringStatus } from '@/components/speaking/scoring-status';
import { SpeakingTarget } from '@/components/speaking/speaking-target';
import { SpeechFeedback } from '@/components/speaking/speech-feedback';
import { Button, ButtonRow } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useAnnotatedWords } from '@/hooks/use-speech';
import { useSpeechAttempt } from '@/hooks/use-speech-attempt';
import type { ScreenProps } from '@/navigation/types';
import { countSyllables, inferSpeakingMode, MAX_SPEAKING_SYLLABLES } from '@/utils/speaking-text';

export function SayItScreen({ route, navigation }: ScreenProps<'SayIt'>) {
  const { text, words: givenWords } = route.params;
  const words = useAnnotatedWords(text, givenWords);
  const { t } = useTranslation(['speaking', 'common']);
  const [audioUri, setAudioUri] = useState<string>();
  // A word on its own has no context from which the server could choose among its readings.
  const readings = givenWords?.length === 1 ? { ...givenWords[0]?.pinyin } : undefined;
  const attempt = useSpeechAttempt({
    audioUri,
    onRecorded: setAudioUri,
    target: { mode: inferSpeakingMode(text), text, readings },
  });

  const syllableCount = countSyllables(text);
  if (syllableCount === 0 || syllableCount > MAX_SPEAKING_SYLLABLES) {
    const isTooLong = syllableCount > 0;
    return (
      <Screen title={t('sayIt.title')}>
        <EmptyState
          pose="think"
          title={t(isTooLong ? 'sayIt.tooLong' : 'sayIt.noChinese')}
          message={
            isTooLong ? t('sayIt.tooLongMessage', { limit: MAX_SPEAKING_SYLLABLES }) : undefined
          }
          action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = attempt.needsRecording ? (
    <AttemptRecorder attempt={attempt} />
  ) : (
    <ButtonRow>
      <Button variant="secondary" icon="mic" label={t('tryAgain')} onPress={attempt.startRetake} />
      <Button label={t('common:actions.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );
  return (
    <Screen title={t('sayIt.title')} footer={footer}>
      {attempt.result ? (
        <SpeechFeedback result={attempt.result} audioUri={audioUri} words={words} />
      ) : (
        <>
          <SpeakingTarget
            text={text}
            words={words}
            showPinyin
            allowLookup={false}
            canListen={attempt.needsRecording}
          />
          {!attempt.needsRecording && <ScoringStatus attempt={attempt} />}
        </>
      )}
    </Screen>
  );
}
