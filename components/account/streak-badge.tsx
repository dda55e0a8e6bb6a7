import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useProgress } from '@/hooks/use-progress';

export function StreakBadge() {
  const { t } = useTranslation('account');
  const count = useProgress().data?.streakDays;
  if (!count) return null;
  return (
    <Badge
      size="large"
      tone="warning"
      illustration="fire"
      label={String(count)}
      accessibilityLabel={t('streak.days', { count })}
    />
  );
}
