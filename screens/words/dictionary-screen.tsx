import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { WordRow } from '@/components/words/word-row';
import { spacing } from '@/constants/theme';
import { useDictionarySearch } from '@/hooks/use-dictionary';
import { useSearchText } from '@/hooks/use-search-text';
import type { ScreenProps } from '@/navigation/types';

const EXAMPLE_QUERIES = ['朋友', 'xiexie', 'hǎo', 'library'];

export function DictionaryScreen({ route }: ScreenProps<'Dictionary'>) {
  const { t } = useTranslation('words');
  const [text, setText] = useState(route.params?.query ?? '');
  const search = useSearchText(text);
  const query = useDictionarySearch(search);

  const empty = search ? (
    <EmptyState
      pose="think"
      title={t('dictionary.noMatch')}
      message={t('dictionary.noMatchHint')}
    />
  ) : (
    <EmptyState title={t('dictionary.startTitle')} message={t('dictionary.startMessage')}>
      <View style={styles.examples}>
        {EXAMPLE_QUERIES.map((example) => (
          <Chip key={example} label={example} onPress={() => setText(example)} />
        ))}
      </View>
    </EmptyState>
  );

  return (
    <Screen title={t('dictionary.title')} scroll={false}>
      <List
        query={search ? query : undefined}
        data={search ? query.data?.items : []}
        keyExtractor={(entry) => entry.key}
        header={
          <SearchField
            autoFocus
            placeholder={t('dictionary.search')}
            value={text}
            onChangeText={setText}
          />
        }
        empty={empty}
        renderItem={({ item }) => (
          <WordRow text={item.simplified} pinyin={item.pinyin} meaning={item.meanings.join('; ')} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
