import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionSheet } from '@/components/ui/action-sheet';
import type { ButtonProps } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { useLibrary, type LibraryFilter } from '@/hooks/use-library';
import { useSearchText } from '@/hooks/use-search-text';
import type { Schemas } from '@/services/api/client';
import { EXERCISE_TYPES, SKILLS } from '@/utils/exercise-content';

interface LibraryListProps {
  renderExercise: (exercise: Schemas['Exercise']) => ReactElement;
  emptyAction: ButtonProps;
}

/** The teacher's exercises, with search and filters by type and skill. */
export function LibraryList({ renderExercise, emptyAction }: LibraryListProps) {
  const { t } = useTranslation(['editor', 'common']);
  const showActionSheet = useActionSheet();
  const [searchText, setSearchText] = useState('');
  const [{ type, skill }, setFilter] = useState<LibraryFilter>({});
  const searchQuery = useSearchText(searchText);
  const query = useLibrary({ query: searchQuery || undefined, type, skill });

  const chooseType = () =>
    showActionSheet({
      actions: EXERCISE_TYPES.map((option) => ({
        label: t(`types.${option}.name`),
        onPress: () => setFilter({ type: option, skill }),
      })),
    });
  const clearFilters = () => {
    setSearchText('');
    setFilter({});
  };

  return (
    <>
      <SearchField
        placeholder={t('library.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {type ? (
          <Chip selected label={t(`types.${type}.name`)} onPress={() => setFilter({ skill })} />
        ) : (
          <Chip icon="filter" label={t('library.type')} onPress={chooseType} />
        )}
        {SKILLS.map((option) => (
          <Chip
            key={option}
            label={t(`common:skills.${option}`)}
            selected={option === skill}
            onPress={() => setFilter({ type, skill: option === skill ? undefined : option })}
          />
        ))}
      </ChipRow>
      <List
        query={query}
        data={query.data}
        keyExtractor={(exercise) => exercise.id}
        renderItem={({ item }) => renderExercise(item)}
        empty={
          searchQuery || type || skill ? (
            <EmptyState
              pose="think"
              title={t('library.noMatches')}
              action={{
                label: t('library.clearFilters'),
                variant: 'secondary',
                onPress: clearFilters,
              }}
            />
          ) : (
            <EmptyState
              title={t('library.emptyTitle')}
              message={t('library.emptyMessage')}
              action={emptyAction}
            />
          )
        }
      />
    </>
  );
}
