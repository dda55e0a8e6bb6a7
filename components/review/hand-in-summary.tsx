import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { Schemas } from '@/services/api/client';

interface HandInSummaryProps {
  assignment: Schemas['Assignment'];
  handedInCount: number;
  studentCount: number;
}

export function HandInSummary({ assignment, handedInCount, studentCount }: HandInSummaryProps) {
  const { t } = useTranslation('submissions');
  const { formatDateTime } = useFormatters();
  const progress = t('list.handedIn', { handedIn: handedInCount, total: studentCount });
  const timing =
    assignment.status === 'closed'
      ? t('list.closed')
      : t('list.due', { date: formatDateTime(assignment.dueAt) });
  return (
    <Card tone="panel">
      <Text variant="heading" role="heading">
        {progress}
      </Text>
      <ProgressBar value={handedInCount / Math.max(studentCount, 1)} label={progress} />
      <Text variant="caption" color="textSecondary">
        {`${assignment.className} · ${timing}`}
      </Text>
    </Card>
  );
}
