import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DailyReviewCard } from '@/components/cards/daily-review-card';
import { ReviewRows } from '@/components/cards/review-rows';
import { FindLevelCard } from '@/components/placement/find-level-card';
import { PlacementRow } from '@/components/placement/placement-row';
import { PracticeModes } from '@/components/practice/practice-modes';
import { UnfinishedSetRow } from '@/components/practice/unfinished-set-row';
import { Badge } from '@/components/ui/badge';
import { IllustrationTile } from '@/components/ui/illustration';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useProfile } from '@/contexts/session-context';
import { usePlacement } from '@/hooks/use-placement';
import { usePracticeOverview } from '@/hooks/use-practice';
import { useIsOnline } from '@/hooks/use-sync';

export function PracticeScreen() {
  const { t } = useTranslation(['practice', 'placement', 'common']);
  const navigation = useNavigation();
  const { level } = useProfile();
  const isOnline = useIsOnline();
  const overview = usePracticeOverview();
  const placement = usePlacement();
  const unfinishedSet = overview.data?.unfinishedSet;

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.practice')}
      headerEnd={level && <Badge size="large" label={t('placement:level', { level })} />}
      onRefresh={() => Promise.all([overview.refetch(), placement.refetch()])}
    >
      <DailyReviewCard />
      {level === undefined && <FindLevelCard />}
      {unfinishedSet && <UnfinishedSetRow set={unfinishedSet} />}

      <SectionLabel label={t('onYourOwn')} />
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={t('common:needsConnection')}
          message={t('offline')}
        />
      )}
      <PracticeModes weakestSound={overview.data?.weakSounds[0]} />

      <SectionLabel label={t('placement:yourLevel')} />
      <PlacementRow placement={placement.data} />

      <SectionLabel label={t('yourWords')} />
      <Row
        title={t('wordBook.title')}
        subtitle={t('wordBook.subtitle')}
        leading={<IllustrationTile name="books" />}
        showsChevron
        onPress={() => navigation.navigate('WordBook')}
      />
      <ReviewRows />
    </Screen>
  );
}
