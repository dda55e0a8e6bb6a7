import { useTranslation } from 'react-i18next';

import { ResultRow } from '@/components/account/result-row';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useResults } from '@/hooks/use-progress';
import type { ScreenProps } from '@/navigation/types';

export function ResultHistoryScreen({ navigation }: ScreenProps<'ResultHistory'>) {
  const { t } = useTranslation('account');
  const query = useResults();
  const action = {
    label: t('results.emptyAction'),
    onPress: () => navigation.popTo('Home', { screen: 'Practice' }),
  };
  return (
    <Screen title={t('results.title')} scroll={false}>
      <List
        query={query}
        data={query.data}
        keyExtractor={(submission) => submission.id}
        renderItem={({ item }) => <ResultRow submission={item} />}
        empty={
          <EmptyState
            title={t('results.emptyTitle')}
            message={t('results.emptyMessage')}
            action={action}
          />
        }
      />
    </Screen>
  );
}
