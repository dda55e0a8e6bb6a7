import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useClassInsights } from '@/hooks/use-insights';

import { useFindingText } from './use-finding-text';

/** A mistake of one student is not worth class time. */
const MIN_STUDENT_COUNT = 2;

/** The mistake that most students share, if there is one. */
export function ReteachHint({ classId }: { classId: string }) {
  const { t } = useTranslation('insights');
  const getFindingText = useFindingText();
  const insights = useClassInsights(classId).data;
  if (!insights) return null;
  const [finding] = [
    ...insights.confusions,
    ...insights.errorCategories,
    ...insights.missedWords,
  ].sort((first, second) => second.studentCount - first.studentCount);
  if (!finding || finding.studentCount < MIN_STUDENT_COUNT) return null;
  const values = {
    part: finding.studentCount,
    total: insights.studentCount,
    mistake: getFindingText(finding).title,
  };
  return (
    <Notice pose="think" title={t('class.hintTitle')} message={t('class.hintMessage', values)} />
  );
}
