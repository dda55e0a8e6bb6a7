import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useProfile } from '@/contexts/session-context';
import { useClasses } from '@/hooks/use-classes';

export function HomeworkEmpty() {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const { level } = useProfile();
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
    >
      {level === undefined && (
        <Button
          label={t('empty.placement')}
          variant="text"
          icon="speedometer-outline"
          onPress={() => navigation.navigate('Placement')}
        />
      )}
    </EmptyState>
  );
}
