import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IllustrationTile } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';

export function ByQuestionRow({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  return (
    <Row
      title={t('questions.title')}
      subtitle={t('questions.subtitle')}
      leading={<IllustrationTile name="bar-chart" />}
      showsChevron
      onPress={() => navigation.navigate('AssignmentQuestions', { assignmentId })}
    />
  );
}
