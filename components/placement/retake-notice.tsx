import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';

export function RetakeNotice({ retakeAt }: { retakeAt: string }) {
  const { t } = useTranslation('placement');
  const { formatDate, formatTime } = useFormatters();
  return (
    <Notice
      icon="calendar-outline"
      message={t('intro.retakeBlocked', { date: formatDate(retakeAt), time: formatTime(retakeAt) })}
    />
  );
}
