import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Schemas } from '@/services/api/client';
import { toggleItem } from '@/utils/arrays';
import { MAX_DRAFT_WORDS } from '@/utils/assignment-rules';

import { ListedWordRow, ProblemRow } from './word-list-rows';

type ListedWord = Schemas['ListedWord'];

interface WordListReviewProps {
  list: Schemas['WordList'];
  isCreating: boolean;
  onAdjust: () => void;
  onCreate: (words: ListedWord[]) => void;
}

const getWordKey = (word: ListedWord) => `${word.text} ${word.pinyin}`;

export function WordListReview({ list, isCreating, onAdjust, onCreate }: WordListReviewProps) {
  const { t } = useTranslation('authoring');
  const [toggledKeys, setToggledKeys] = useState<string[]>([]);
  const [segment, setSegment] = useState<'words' | 'problems'>('words');
  const { words, problems, sheets = [] } = list;

  // A list that fits in one assignment starts fully selected; a longer one starts unselected.
  const fitsOneDraft = words.length <= MAX_DRAFT_WORDS;
  const isSelected = (word: ListedWord) => toggledKeys.includes(getWordKey(word)) !== fitsOneDraft;
  const selectedWords = words.filter(isSelected);
  const showsProblems = problems.length > 0 && (segment === 'problems' || words.length === 0);

  function describeList() {
    if (words.length === 0) return t('preview.noWordsHint');
    if (!fitsOneDraft) return t('preview.tooMany', { limit: MAX_DRAFT_WORDS });
    return sheets.length > 1 ? t('preview.sheet', { name: list.sheet }) : t('preview.hint');
  }

  return (
    <Screen
      title={t('preview.title')}
      scroll={false}
      footer={
        <Button
          label={t('preview.create', { count: selectedWords.length })}
          disabled={selectedWords.length === 0 || selectedWords.length > MAX_DRAFT_WORDS}
          loading={isCreating}
          onPress={() => onCreate(selectedWords)}
        />
      }
    >
      <List<ListedWord | Schemas['WordListProblem']>
        data={showsProblems ? problems : words}
        getItemType={(item) => ('cause' in item ? 'problem' : 'word')}
        header={
          <>
            <Notice
              pose={words.length > 0 ? 'cheer' : 'think'}
              title={t('preview.found', { count: words.length })}
              message={describeList()}
              action={{ label: t('options.title'), icon: 'options-outline', onPress: onAdjust }}
            />
            {problems.length > 0 && words.length > 0 && (
              <SegmentedControl
                options={[
                  { value: 'words', label: t('preview.words', { total: words.length }) },
                  { value: 'problems', label: t('preview.problems', { total: problems.length }) },
                ]}
                value={segment}
                onChange={setSegment}
              />
            )}
          </>
        }
        renderItem={({ item }) =>
          'cause' in item ? (
            <ProblemRow problem={item} />
          ) : (
            <ListedWordRow
              word={item}
              isSelected={isSelected(item)}
              onToggle={() => setToggledKeys(toggleItem(toggledKeys, getWordKey(item)))}
            />
          )
        }
      />
    </Screen>
  );
}
