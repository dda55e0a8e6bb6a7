import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkedText } from './marked-text';
import { RecordedAnswerFrame } from './recorded-answer-frame';
import { ScoringStatus } from './scoring-status';
import { SpeechTip } from './speech-tip';

import { VoiceBubble } from '@/components/audio/voice-bubble';
import type { ExerciseViewProps } from '@/components/exercises/types';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { useSpeechAttempt } from '@/hooks/use-speech-attempt';
import { listProblems } from '@/utils/speech-problems';

interface FreeSpeechViewProps extends ExerciseViewProps, PropsWithChildren {
  deniedContent: ReactNode;
}

/** A spoken answer in the learner's own words. Its content is marked after Submit. */
export function FreeSpeechView({
  mode,
  value,
  onChange,
  deniedContent,
  children,
}: FreeSpeechViewProps) {
  const { t } = useTranslation('speaking');
  const attempt = useSpeechAttempt({
    audioUri: value?.audioUri,
    onRecorded: (audioUri) => onChange({ response: value?.response ?? {}, audioUri }),
    target: mode === 'placement' ? undefined : { mode: 'free' },
  });
  const { result } = attempt;
  const [worstProblem] = listProblems(result?.syllables ?? []);

  return (
    <RecordedAnswerFrame attempt={attempt} deniedContent={deniedContent}>
      {children}
      {attempt.needsRecording && <Notice pose="listen" message={t('guidance.free')} />}
      {result && (
        <Card>
          <SectionLabel label={t('transcript')} />
          <MarkedText result={result} size={24} />
          <VoiceBubble uri={attempt.audioUri} />
        </Card>
      )}
      {worstProblem && <SpeechTip problem={worstProblem} />}
      {!result && !attempt.needsRecording && (
        <ScoringStatus attempt={attempt} isMarkedLater={mode !== 'preview' && mode !== 'review'} />
      )}
    </RecordedAnswerFrame>
  );
}
