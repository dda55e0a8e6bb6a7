import { useTranslation } from 'react-i18next';

import { ResultActions } from '@/components/cards/result-actions';
import { PinyinToggle } from '@/components/chinese/pinyin-toggle';
import { ResultItems } from '@/components/result/result-items';
import { RetryMarkingButton } from '@/components/result/retry-marking-button';
import { RefusalDetails } from '@/components/sync/refusal-details';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { useSubmissionResult } from '@/hooks/use-submission';
import type { ScreenProps } from '@/navigation/types';

function ResultSkeleton() {
  return [112, 180, 180].map((height, index) => (
    <Skeleton key={index} width="100%" height={height} />
  ));
}

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>) {
  const { t } = useTranslation(['homework', 'common']);
  const { query, result, refusal } = useSubmissionResult(route.params.submissionId);
  const doneButton = (
    <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
  );

  if (!result) {
    return (
      <Screen title={refusal?.title ?? t('result.title')} footer={refusal && doneButton}>
        {refusal ? (
          <RefusalDetails refusal={refusal} />
        ) : (
          <QueryState query={query} skeleton={<ResultSkeleton />}>
            {() =>
              query.isFetching ? (
                <ResultSkeleton />
              ) : (
                <EmptyState pose="think" title={t('result.notHandedIn')} />
              )
            }
          </QueryState>
        )}
      </Screen>
    );
  }

  const { submission } = result;
  function renderFooter() {
    if (submission?.state === 'failed') return <RetryMarkingButton submission={submission} />;
    return submission?.totalScore === undefined ? (
      doneButton
    ) : (
      <ResultActions submissionId={submission.id} />
    );
  }
  return (
    <Screen
      title={result.title}
      scroll={false}
      headerEnd={<PinyinToggle />}
      footer={renderFooter()}
    >
      <ResultItems result={result} onRefresh={submission && query.refetch} />
    </Screen>
  );
}
