import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkedText } from './marked-text';
import { describeProblem, SpeechTip } from './speech-tip';
import { SyllableDetails } from './syllable-details';

import { ListenButton } from '@/components/audio/listen-button';
import { VoiceBubble } from '@/components/audio/voice-bubble';
import type { AnswerReviewProps } from '@/components/exercises/types';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { listProblems } from '@/utils/speech-problems';

const MAX_TEACHER_FINDINGS = 3;

/** A recorded answer: its syllable marks beside the recording, and the details on request. */
export function SpeechReview({ exercise, answer, audience }: AnswerReviewProps) {
  const { t } = useTranslation(['speaking', 'exercise']);
  const [showsDetails, setShowsDetails] = useState(false);
  const { speech: result, speechIssue } = answer.feedback ?? {};
  const player = !!answer.audioUrl && (
    <>
      <Text variant="captionStrong" color="textSecondary">
        {t(`exercise:review.given.${audience}`)}
      </Text>
      <VoiceBubble uri={answer.audioUrl} hasSlowReplay />
    </>
  );

  if (!result) {
    return (
      <>
        {player}
        {speechIssue && (
          <Notice tone="warning" icon="alert-circle-outline" message={t(`issues.${speechIssue}`)} />
        )}
      </>
    );
  }
  const problems = listProblems(result.syllables);
  const isStudent = audience === 'student';
  return (
    <>
      <MarkedText
        result={result}
        words={exercise.annotations[result.text] ?? answer.annotations[result.text]}
      />
      {player}
      {isStudent && problems[0] && <SpeechTip problem={problems[0]} />}
      {isStudent && result.text === exercise.referenceText && (
        <ListenButton label={t('model')} url={exercise.promptAudioUrl} text={result.text} />
      )}
      {!isStudent &&
        problems.slice(0, MAX_TEACHER_FINDINGS).map((problem, index) => (
          <Text key={index} color="textSecondary">
            {describeProblem(t, problem)}
          </Text>
        ))}
      {showsDetails && (
        <SyllableDetails
          result={result}
          audioUri={answer.audioUrl}
          voiceLabel={t(isStudent ? 'chart.voice' : 'chart.studentVoice')}
        />
      )}
      <Button
        variant="text"
        icon={showsDetails ? 'chevron-up' : 'chevron-down'}
        label={t(showsDetails ? 'hideDetails' : 'showDetails')}
        onPress={() => setShowsDetails(!showsDetails)}
      />
    </>
  );
}
