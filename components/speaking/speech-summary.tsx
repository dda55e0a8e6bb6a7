import { useTranslation } from 'react-i18next';

import { ScoreRing } from '@/components/ui/score-ring';
import { SummaryLine } from '@/components/ui/summary-line';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Schemas } from '@/services/api/client';
import { GOOD_THRESHOLD, listProblems, PROBLEM_THRESHOLD } from '@/utils/speech-problems';

const EXCELLENT_THRESHOLD = 90;
const PROBLEM_KINDS = ['skipped', 'tone', 'initial', 'final', 'pause'] as const;

/** A high mean does not earn praise while a syllable is wrong. */
function selectVerdict(overall: number, worstScore: number) {
  if (overall < PROBLEM_THRESHOLD) return 'low';
  if (overall < GOOD_THRESHOLD || worstScore < PROBLEM_THRESHOLD) return 'close';
  return overall < EXCELLENT_THRESHOLD ? 'good' : 'excellent';
}

/** The overall score with a count of what to work on. Screen readers announce it. */
export function SpeechSummary({ result }: { result: Schemas['SpeechResult'] }) {
  const { t } = useTranslation(['speaking', 'common']);
  const problems = listProblems(result.syllables);
  const items = PROBLEM_KINDS.flatMap((kind) => {
    const count = problems.filter((problem) => problem.kind === kind).length;
    return count > 0 ? t(`summary.${kind}`, { count }) : [];
  }).join(t('summary.separator'));
  const verdict = t(`verdict.${selectVerdict(result.overall, problems[0]?.score ?? 100)}`);
  const detail = items ? t('summary.toWorkOn', { items }) : t('summary.clean');

  useAnnouncement(`${t('common:scoreOutOf100', { score: result.overall })}. ${detail}`);

  return (
    <SummaryLine figure={<ScoreRing score={result.overall} />}>
      <Text role="heading" variant="prompt">
        {verdict}
      </Text>
      <Text color="textSecondary">{detail}</Text>
    </SummaryLine>
  );
}
