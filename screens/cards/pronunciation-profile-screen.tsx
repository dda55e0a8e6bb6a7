import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfusionRow, SoundRow } from '@/components/cards/sound-rows';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { usePronunciationProfile } from '@/hooks/use-review-cards';
import type { ScreenProps } from '@/navigation/types';

const KINDS = ['tone', 'initial', 'final'] as const;

export function PronunciationProfileScreen({ navigation }: ScreenProps<'PronunciationProfile'>) {
  const { t } = useTranslation('cards');
  const query = usePronunciationProfile();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('tone');
  const { sounds = [], confusions = [] } = query.data ?? {};
  const shownConfusions = confusions.filter(({ expected }) => expected.kind === kind);
  const startDrill = () =>
    navigation.navigate('StartPractice', {
      mode: 'speaking',
      speakingMode: 'word',
      title: t('profile.firstDrill'),
    });

  return (
    <Screen title={t('profile.title')} scroll={false}>
      <List
        query={query}
        data={sounds.filter(({ sound }) => sound.kind === kind)}
        keyExtractor={({ sound }) => sound.value}
        renderItem={({ item }) => <SoundRow item={item} />}
        header={
          sounds.length > 0 && (
            <>
              <SegmentedControl
                options={KINDS.map((value) => ({ value, label: t(`profile.kinds.${value}`) }))}
                value={kind}
                onChange={setKind}
              />
              <Text color="textSecondary">{t(`profile.explanations.${kind}`)}</Text>
              {shownConfusions.length > 0 && <SectionLabel label={t('profile.confusions')} />}
              {shownConfusions.map((confusion) => (
                <ConfusionRow
                  key={`${confusion.expected.value} ${confusion.heard.value}`}
                  confusion={confusion}
                />
              ))}
              <SectionLabel label={t('profile.accuracy')} />
            </>
          )
        }
        empty={
          <EmptyState
            pose="listen"
            title={t('profile.emptyTitle')}
            message={t('profile.emptyMessage')}
            action={{ label: t('profile.firstDrill'), onPress: startDrill }}
          />
        }
      />
    </Screen>
  );
}
