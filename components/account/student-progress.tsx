import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useProgress } from '@/hooks/use-progress';
import { translateError } from '@/services/api/errors';

import { SkillTrends } from './skill-trends';
import { StreakCard } from './streak-card';

/** A failure is a small notice here, so that the settings below stay within reach. */
function ProgressFallback({ query }: { query: ReturnType<typeof useProgress> }) {
  const { t } = useTranslation();
  if (query.isPaused)
    return (
      <Notice pose="think" title={t('needsConnection')} message={t('states.offlineMessage')} />
    );
  if (query.isError && !query.isFetching) {
    const action = { label: t('actions.retry'), onPress: query.refetch };
    return (
      <Notice
        pose="sad"
        title={t('states.errorTitle')}
        message={translateError(query.error)}
        action={action}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton height={160} />
      <Skeleton width={120} height={12} />
      <Skeleton height={116} />
      <Skeleton height={116} />
    </View>
  );
}

export function StudentProgress() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const query = useProgress();
  const progress = query.data;
  return (
    <>
      {progress ? (
        <>
          <StreakCard progress={progress} />
          <SectionLabel label={t('trends.title')} />
          <SkillTrends trends={progress.trends} />
        </>
      ) : (
        <ProgressFallback query={query} />
      )}
      <RowGroup>
        <GroupRow
          icon="time-outline"
          title={t('results.title')}
          value={progress?.finishedCount ? String(progress.finishedCount) : undefined}
          onPress={() => navigation.navigate('ResultHistory')}
        />
        <GroupRow
          icon="people-outline"
          title={t('myClasses')}
          onPress={() => navigation.navigate('MyClasses')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
