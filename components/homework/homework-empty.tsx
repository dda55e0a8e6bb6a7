import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/states';
import { useClasses } from '@/hooks/use-classes';

export function HomeworkEmpty() {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const hasClass = Boolean(useClasses().data?.length);
  return (
    <EmptyState
      title={t(hasClass ? 'empty.joinedTitle' : 'empty.title')}
      message={t(hasClass ? 'empty.joinedMessage' : 'empty.message')}
      action={{
        label: t('join.title'),
        variant: hasClass ? 'secondary' : 'primary',
        onPress: () => navigation.navigate('JoinClass'),
      }}
    />
  );
}
