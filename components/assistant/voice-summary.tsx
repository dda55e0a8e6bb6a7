import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ScoreRing } from '@/components/ui/score-ring';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SummaryLine } from '@/components/ui/summary-line';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/services/api/client';
import { selectAdvice } from '@/utils/speech-advice';
import { computeMeanScore, listSoundProblems } from '@/utils/voice-summary';

import { ProblemButton } from './problem-button';

const MAX_PROBLEMS = 5;

interface VoiceSummaryProps {
  header: ReactNode;
  /** One result per turn; not empty. */
  results: Schemas['SpeechResult'][];
  onDone: () => void;
}

export function VoiceSummary({ header, results, onDone }: VoiceSummaryProps) {
  const { t } = useTranslation(['assistant', 'speaking', 'common']);
  const problems = listSoundProblems(results).slice(0, MAX_PROBLEMS);
  return (
    <Screen header={header} footer={<Button label={t('common:actions.done')} onPress={onDone} />}>
      <Card tone="panel">
        <SummaryLine figure={<ScoreRing score={computeMeanScore(results)} size={72} />}>
          <Text role="heading" variant="rowTitle">
            {t('voice.summaryTitle')}
          </Text>
          <Text color="textSecondary">{t('voice.turnCount', { count: results.length })}</Text>
        </SummaryLine>
      </Card>
      <SectionLabel label={t('voice.soundsLabel')} />
      {problems.length === 0 && (
        <Notice tone="success" pose="cheer" message={t('voice.noProblems')} />
      )}
      {problems.map((problem) => (
        <Card key={problem.syllable.hanzi + problem.syllable.pinyin}>
          <Text variant="prompt">{`${problem.syllable.hanzi} ${problem.syllable.pinyin}`}</Text>
          <Text>{t(`speaking:advice.${selectAdvice(problem)}`)}</Text>
          <ProblemButton problem={problem} />
        </Card>
      ))}
    </Screen>
  );
}
