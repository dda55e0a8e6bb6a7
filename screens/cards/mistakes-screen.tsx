import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MistakeCard } from '@/components/cards/mistake-card';
import { PinyinToggle } from '@/components/chinese/pinyin-toggle';
import { Chip, ChipRow } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useMistakes } from '@/hooks/use-review-cards';
import type { ScreenProps } from '@/navigation/types';

const FILTERS = ['all', 'exercise', 'sentence', 'syllable'] as const;

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>) {
  const { t } = useTranslation('cards');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useMistakes(filter === 'all' ? undefined : filter);
  return (
    <Screen title={t('notebook.title')} scroll={false} headerEnd={<PinyinToggle />}>
      <ChipRow>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`notebook.filters.${option}`)}
            selected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <List
        query={query}
        data={query.data}
        keyExtractor={(card) => card.exercise.id}
        getItemType={(card) => card.kind}
        renderItem={({ item }) => <MistakeCard card={item} />}
        empty={
          <EmptyState
            title={t('notebook.emptyTitle')}
            message={t('notebook.emptyMessage')}
            action={{
              label: t('profile.practise'),
              onPress: () => navigation.popTo('Home', { screen: 'Practice' }),
            }}
          />
        }
      />
    </Screen>
  );
}
