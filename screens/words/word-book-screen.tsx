import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionLabel } from '@/components/ui/section-label';
import { EmptyState } from '@/components/ui/states';
import { FieldButton } from '@/components/ui/text-field';
import { useConfirmedRemoval } from '@/components/words/use-confirmed-removal';
import { WordRow } from '@/components/words/word-row';
import { useSearchText } from '@/hooks/use-search-text';
import { useSavedWords } from '@/hooks/use-word-book';
import type { ScreenProps } from '@/navigation/types';

export function WordBookScreen({ navigation }: ScreenProps<'WordBook'>) {
  const { t } = useTranslation('words');
  const [text, setText] = useState('');
  const search = useSearchText(text);
  const query = useSavedWords(search);
  const { removeWord } = useConfirmedRemoval();
  const totalCount = query.data?.totalCount ?? 0;
  const openDictionary = () => navigation.navigate('Dictionary', { query: search });

  const empty = search ? (
    <EmptyState
      pose="think"
      title={t('book.noMatch')}
      action={{ label: t('book.searchDictionary'), icon: 'search', onPress: openDictionary }}
    />
  ) : (
    <EmptyState
      title={t('book.emptyTitle')}
      message={t('book.emptyMessage')}
      action={{ label: t('book.searchDictionary'), icon: 'search', onPress: openDictionary }}
    />
  );
  const header = (
    <>
      <SearchField placeholder={t('book.search')} value={text} onChangeText={setText} />
      {totalCount > 0 && <SectionLabel label={t('book.count', { count: totalCount })} />}
    </>
  );

  return (
    <Screen
      title={t('book.title')}
      scroll={false}
      headerEnd={<IconButton icon="add" label={t('book.add')} onPress={openDictionary} />}
    >
      <List
        query={query}
        data={query.data?.words}
        keyExtractor={(word) => word.id}
        header={header}
        empty={empty}
        renderItem={({ item }) => (
          <WordRow
            text={item.text}
            pinyin={item.pinyin}
            meaning={item.meaning}
            action={
              <FieldButton
                icon="trash-outline"
                label={t('book.remove', { word: item.text })}
                onPress={() => void removeWord(item)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
