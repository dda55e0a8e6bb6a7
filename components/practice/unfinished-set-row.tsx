import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import { useSyncState } from '@/hooks/use-sync';
import type { Schemas } from '@/services/api/client';
import { findAttempt } from '@/services/sync/attempts';

export function UnfinishedSetRow({ set }: { set: Schemas['PracticeSet'] }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const attempt = findAttempt(useSyncState(), set.submissionId);
  // The server has not received the submit yet.
  if (attempt?.finishedAt) return null;
  return (
    <Row
      tone="panel"
      title={set.title}
      subtitle={t('unfinished', { answered: set.answeredCount, total: set.itemCount })}
      leading={<IllustrationTile name="bookmark" />}
      showsChevron
      onPress={() => navigation.navigate('PracticeRunner', { submissionId: set.submissionId })}
    />
  );
}
