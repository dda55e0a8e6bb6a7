import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSoundLabel } from '@/components/practice/use-sound-label';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { ScoreRing } from '@/components/ui/score-ring';
import { Sparkline } from '@/components/ui/sparkline';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { Schemas } from '@/services/api/client';

function PractiseButton({ sounds }: { sounds: Schemas['PracticeSound'][] }) {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const title = t('profile.drillTitle', { sounds: sounds.map(useSoundLabel()).join(' / ') });
  const startDrill = () =>
    navigation.navigate('StartPractice', { mode: 'speaking', speakingMode: 'word', sounds, title });

  if (useIsNarrow())
    return <IconButton variant="raised" icon="mic" label={title} onPress={startDrill} />;
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('profile.practise')}
      accessibilityLabel={title}
      onPress={startDrill}
    />
  );
}

export function ConfusionRow({ confusion }: { confusion: Schemas['SoundConfusion'] }) {
  const { t } = useTranslation('cards');
  const getSoundLabel = useSoundLabel();
  const getTitleLabel = useSoundLabel({ startsSentence: true });
  const { expected, heard, syllableCount } = confusion;
  return (
    <Row
      title={t('profile.confusion', {
        expected: getTitleLabel(expected),
        heard: getSoundLabel(heard),
      })}
      subtitle={t('profile.syllableCount', { count: syllableCount })}
      trailing={<PractiseButton sounds={[expected, heard]} />}
    />
  );
}

export function SoundRow({ item }: { item: Schemas['SoundAccuracy'] }) {
  const { t } = useTranslation('cards');
  const getTitleLabel = useSoundLabel({ startsSentence: true });
  const weeks = item.weeklyAccuracy;
  return (
    <Row
      leading={<ScoreRing score={item.accuracy} size={44} />}
      title={getTitleLabel(item.sound)}
      subtitle={t('profile.syllableCount', { count: item.syllableCount })}
      trailing={<PractiseButton sounds={[item.sound]} />}
    >
      {weeks.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={t('profile.weeks', { percentages: weeks.join(', ') })}
          style={styles.trend}
        >
          <Sparkline scores={weeks} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  trend: { width: 140, marginStart: 50 },
});
