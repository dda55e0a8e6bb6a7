import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { showErrorToast } from '@/services/toast';

interface RunnerSummaryProps {
  header: ReactNode;
  skippedCount: number;
  finishLabel: string;
  onReturn(): void;
  onFinish(): void | Promise<void>;
}

/** The last step, when exercises were skipped or the student left just before finishing. */
export function RunnerSummary(props: RunnerSummaryProps) {
  const { header, skippedCount, finishLabel, onReturn, onFinish } = props;
  const { t } = useTranslation('exercise');
  const [isFinishing, setIsFinishing] = useState(false);
  const hasSkipped = skippedCount > 0;

  async function finishRun() {
    setIsFinishing(true);
    try {
      await onFinish();
    } catch (error) {
      showErrorToast(error);
    }
    setIsFinishing(false);
  }

  const footer = (
    <>
      {hasSkipped && (
        <Button label={t('summary.return', { count: skippedCount })} onPress={onReturn} />
      )}
      <Button
        label={finishLabel}
        variant={hasSkipped ? 'secondary' : 'primary'}
        loading={isFinishing}
        onPress={() => void finishRun()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {hasSkipped ? (
        <EmptyState
          pose="think"
          title={t('summary.skippedTitle', { count: skippedCount })}
          message={t('summary.skippedMessage')}
        />
      ) : (
        <EmptyState
          pose="cheer"
          title={t('summary.readyTitle')}
          message={t('summary.readyMessage')}
        />
      )}
    </Screen>
  );
}
