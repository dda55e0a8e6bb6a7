import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/ui/row-group';

/** Opens the word book and the dictionary, which teachers have too. */
export function WordLinks() {
  const { t } = useTranslation('words');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <GroupRow
        icon="bookmark-outline"
        title={t('book.title')}
        onPress={() => navigation.navigate('WordBook')}
      />
      <GroupRow
        icon="search"
        title={t('dictionary.title')}
        onPress={() => navigation.navigate('Dictionary')}
      />
    </RowGroup>
  );
}
