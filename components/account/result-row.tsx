import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import { ScoreRing } from '@/components/ui/score-ring';
import { useFormatters } from '@/hooks/use-formatters';
import type { Schemas } from '@/services/api/client';
import { getDisplayScore } from '@/services/sync/submission-result';

const KIND_ILLUSTRATIONS = {
  homework: 'memo',
  practice: 'puzzle-piece',
  placement: 'bullseye',
} as const;

function ResultStatus({ submission }: { submission: Schemas['Submission'] }) {
  const { t } = useTranslation('homework');
  const score = getDisplayScore(submission);
  if (score !== undefined) return <ScoreRing score={score} size={44} />;
  if (submission.state === 'failed') return <Badge label={t('states.failed')} tone="danger" />;
  return <Badge label={t('states.marking')} />;
}

export function ResultRow({ submission }: { submission: Schemas['Submission'] }) {
  const { t } = useTranslation('account');
  const { formatRelativeDate } = useFormatters();
  const navigation = useNavigation();
  const { id: submissionId, kind, title, finishedAt, startedAt } = submission;
  const kindName = t(`results.kinds.${kind}`);
  const date = formatRelativeDate(finishedAt ?? startedAt);
  return (
    <Row
      title={title || kindName}
      subtitle={title ? `${kindName} · ${date}` : date}
      leading={<IllustrationTile name={KIND_ILLUSTRATIONS[kind]} />}
      trailing={<ResultStatus submission={submission} />}
      onPress={() =>
        navigation.navigate(kind === 'placement' ? 'AbilityReport' : 'Result', { submissionId })
      }
    />
  );
}
