import { useTranslation } from 'react-i18next';

import { VoiceBubble } from '@/components/audio/voice-bubble';
import { MarkedText } from '@/components/speaking/marked-text';
import { describeProblem } from '@/components/speaking/speech-tip';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/services/api/client';
import { listProblems } from '@/utils/speech-problems';

const TEXT_SIZE = 22;
const MAX_FINDINGS = 2;

interface SpokenTurnReviewProps {
  audioUrl: string;
  /** Absent if the recording was not scored. */
  result: Schemas['SpeechResult'] | undefined;
}

/** The recording of a dialogue turn, with its syllable marks and worst problems. */
export function SpokenTurnReview({ audioUrl, result }: SpokenTurnReviewProps) {
  const { t } = useTranslation('speaking');
  const problems = listProblems(result?.syllables ?? []).slice(0, MAX_FINDINGS);
  return (
    <>
      <VoiceBubble uri={audioUrl} isBare />
      {result && <MarkedText result={result} size={TEXT_SIZE} />}
      {problems.map((problem, index) => (
        <Text key={index} color="textSecondary">
          {describeProblem(t, problem)}
        </Text>
      ))}
    </>
  );
}
