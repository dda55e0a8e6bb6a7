import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import type { Schemas } from '@/services/api/client';
import { countDaysUntil } from '@/utils/placement';

/** `placement` is undefined until it has loaded; the row then opens the introduction. */
export function PlacementRow({ placement }: { placement?: Schemas['Placement'] }) {
  const { t } = useTranslation('placement');
  const navigation = useNavigation();
  const { openAttempt, report, retakeAt } = placement ?? {};

  function describeStatus(): string | undefined {
    if (openAttempt?.state === 'in_progress') {
      const { answeredCount: answered, itemCount: total } = openAttempt;
      return t('status.inProgress', { answered, total });
    }
    if (openAttempt) return t('status.handedIn');
    if (retakeAt) return t('status.retakeInDays', { count: countDaysUntil(retakeAt, new Date()) });
    return placement && t(report ? 'status.canRetake' : 'status.notTaken');
  }

  function openPlacement() {
    const submissionId = (openAttempt ?? report)?.submissionId;
    if (!submissionId) navigation.navigate('Placement');
    else if (openAttempt?.state === 'in_progress') {
      navigation.navigate('PlacementRunner', { submissionId });
    } else navigation.navigate('AbilityReport', { submissionId });
  }

  return (
    <Row
      title={t('title')}
      subtitle={describeStatus()}
      leading={<IllustrationTile name="bullseye" />}
      showsChevron
      onPress={openPlacement}
    />
  );
}
