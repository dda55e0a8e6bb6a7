import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';

export function ReviewRows() {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  return (
    <>
      <Row
        title={t('notebook.title')}
        subtitle={t('notebook.subtitle')}
        leading={<IllustrationTile name="notebook" />}
        showsChevron
        onPress={() => navigation.navigate('Mistakes')}
      />
      <Row
        title={t('profile.title')}
        subtitle={t('profile.subtitle')}
        leading={<IllustrationTile name="chart-increasing" />}
        showsChevron
        onPress={() => navigation.navigate('PronunciationProfile')}
      />
    </>
  );
}
