import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ImportOptionsSheet } from '@/components/authoring/import-options-sheet';
import { WordListReview } from '@/components/authoring/word-list-review';
import { Button } from '@/components/ui/button';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useDraft } from '@/hooks/use-draft';
import { useCreateWordDraft } from '@/hooks/use-teacher-assignments';
import { useWordList, type ImportOptions } from '@/hooks/use-word-list';
import type { ScreenProps } from '@/navigation/types';
import type { Schemas } from '@/services/api/client';
import { ApiError, translateError } from '@/services/api/errors';
import { showErrorToast } from '@/services/toast';
import { deriveTitle, getDefaultDueDate } from '@/utils/assignment-rules';

const TITLE_WORD_COUNT = 3;
/** The refusals that a wrongly detected encoding can cause. */
const ENCODING_ERROR_CODES = [
  'word_list_unknown_encoding',
  'word_list_no_chinese',
  'word_list_running_text',
];

export function WordListPreviewScreen({ route }: ScreenProps<'WordListPreview'>) {
  const { classId, source, draftKey } = route.params;
  const { t } = useTranslation(['authoring', 'common']);
  const navigation = useNavigation();
  const [options, setOptions] = useState<ImportOptions>({});
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [, , discardTypedText] = useDraft(draftKey, z.string());
  const query = useWordList(source, options);
  const createDraft = useCreateWordDraft(classId);
  const list = query.data;

  function createAssignment(words: Schemas['ListedWord'][]) {
    const firstWords = words.slice(0, TITLE_WORD_COUNT).map((word) => word.text);
    const title = deriveTitle(
      list?.title ?? t('preview.defaultTitle', { words: firstWords.join('、') }),
    );
    createDraft.mutate(
      { title, words, dueAt: getDefaultDueDate(new Date()).toISOString() },
      {
        onSuccess: ({ assignment }) => {
          discardTypedText();
          // The builder takes the position of both authoring screens, so Back leads to the class.
          navigation.dispatch((state) => {
            const builder = { name: 'AssignmentBuilder', params: { assignmentId: assignment.id } };
            const routes = [...state.routes.slice(0, -2), builder];
            return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
          });
        },
        onError: showErrorToast,
      },
    );
  }

  function renderFailure() {
    const { error } = query;
    if (!(error instanceof ApiError) || !error.code.startsWith('word_list_')) {
      return <QueryFallback query={query} />;
    }
    return (
      <EmptyState
        pose="think"
        title={t('preview.unreadable')}
        message={translateError(error)}
        action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
      >
        {'fileUri' in source && ENCODING_ERROR_CODES.includes(error.code) && (
          <Button
            variant="text"
            label={t('preview.chooseEncoding')}
            onPress={() => setIsAdjusting(true)}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      {list ? (
        <WordListReview
          list={list}
          isCreating={createDraft.isPending || query.isPlaceholderData}
          onAdjust={() => setIsAdjusting(true)}
          onCreate={createAssignment}
        />
      ) : (
        <Screen title={t('preview.title')}>{renderFailure()}</Screen>
      )}
      {isAdjusting && (
        <ImportOptionsSheet
          list={list}
          options={options}
          onChange={setOptions}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </>
  );
}
