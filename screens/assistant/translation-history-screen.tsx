import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '@/components/ui/deletable-row';
import { IllustrationTile } from '@/components/ui/illustration';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { useSearchText } from '@/hooks/use-search-text';
import { useDeleteTranslation, useTranslationHistory } from '@/hooks/use-translations';
import type { ScreenProps } from '@/navigation/types';

export function TranslationHistoryScreen({ navigation }: ScreenProps<'TranslationHistory'>) {
  const { t } = useTranslation('assistant');
  const [search, setSearch] = useState('');
  const query = useSearchText(search);
  const history = useTranslationHistory(query);
  const deleteTranslation = useDeleteTranslation();

  return (
    <Screen title={t('history.translation.title')} scroll={false}>
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder={t('history.translation.search')}
      />
      <List
        query={history}
        data={history.data?.pages.flatMap((page) => page.items)}
        keyExtractor={(translation) => translation.id}
        renderItem={({ item }) => (
          <DeletableRow
            title={item.result}
            subtitle={item.meaning ?? item.sourceText}
            leading={<IllustrationTile name={item.fromPhoto ? 'camera' : 'globe-with-meridians'} />}
            onPress={() => navigation.navigate('TranslationDetail', { translation: item })}
            deletion={{
              title: t('history.translation.delete'),
              message: t('history.translation.deleteMessage'),
            }}
            onDelete={() => deleteTranslation.mutate(item.id)}
          />
        )}
        empty={
          query ? (
            <EmptyState pose="think" title={t('history.translation.noMatch')} />
          ) : (
            <EmptyState
              title={t('history.translation.empty')}
              action={{ label: t('history.translation.start'), onPress: navigation.goBack }}
            />
          )
        }
      />
    </Screen>
  );
}
