import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { getExerciseIllustration } from '@/components/exercises/type-illustrations';
import { QueuedBadge } from '@/components/sync/queued-badge';
import { Badge } from '@/components/ui/badge';
import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import { ScoreRing } from '@/components/ui/score-ring';
import { useFormatters } from '@/hooks/use-formatters';
import type { HomeworkEntry } from '@/services/sync/homework-entries';
import { getDisplayScore } from '@/services/sync/submission-result';

const DAYS_PER_WEEK = 7;

function DueBadge({ dueAt, now }: { dueAt: string; now: Date }) {
  const { formatDistanceToNow, formatRelativeDate, formatTime, formatWeekday } = useFormatters();
  if (new Date(dueAt) < now) return <Badge label={formatDistanceToNow(dueAt)} tone="danger" />;

  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount === 0) return <Badge label={formatTime(dueAt)} tone="warning" icon="time-outline" />;
  const isThisWeek = dayCount > 1 && dayCount < DAYS_PER_WEEK;
  return <Badge label={isThisWeek ? formatWeekday(dueAt) : formatRelativeDate(dueAt)} />;
}

interface HomeworkRowProps {
  entry: HomeworkEntry;
  now: Date;
  onPress(): void;
}

function HomeworkStatus({ entry, now }: Omit<HomeworkRowProps, 'onPress'>) {
  const { t } = useTranslation('homework');
  const { status, assignment, submission } = entry;
  if (status === 'open') return <DueBadge dueAt={assignment.dueAt} now={now} />;
  if (status === 'unsent') return <QueuedBadge />;
  if (status === 'missed')
    return <Badge label={t('row.closed')} tone="neutral" icon="lock-closed" />;

  const score = submission && getDisplayScore(submission);
  if (score !== undefined) return <ScoreRing score={score} size={44} />;
  if (submission?.state === 'failed') return <Badge label={t('states.failed')} tone="danger" />;
  return (
    <Badge label={t(submission?.state === 'marking' ? 'states.marking' : 'states.submitted')} />
  );
}

export function HomeworkRow({ entry, now, onPress }: HomeworkRowProps) {
  const { t } = useTranslation('homework');
  const { status, assignment, submission, answeredCount } = entry;
  const { className, exerciseCount } = assignment;

  function getSubtitle() {
    if (status === 'unsent') return t('row.sendsLater');
    if (status === 'open' && answeredCount > 0) {
      return t('row.started', { className, answered: answeredCount, total: exerciseCount });
    }
    if (status === 'open' && submission && submission.attemptNumber > 1) return t('row.reopened');
    if (submission?.state === 'failed') return t('row.retry');
    if (submission?.teacherComment || submission?.teacherAudioUrl) return t('row.teacherComment');
    if (submission?.isLate) return t('row.late', { className });
    return t('row.summary', { className, count: exerciseCount });
  }

  return (
    <Row
      title={assignment.title}
      subtitle={getSubtitle()}
      leading={
        <IllustrationTile
          name={getExerciseIllustration(assignment.mainType ?? 'choice', assignment.mainSkill)}
        />
      }
      trailing={<HomeworkStatus entry={entry} now={now} />}
      onPress={onPress}
    />
  );
}
