import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useCorrectKey } from '@/hooks/use-insights';
import type { Schemas } from '@/services/api/client';
import { translateError } from '@/services/api/errors';
import { showToast } from '@/services/toast';
import { getKeyResponse } from '@/utils/response-text';

import { KeyPicker } from './key-picker';

interface KeySheetProps {
  assignmentId: string;
  item: Schemas['ItemInsight'];
  onClose: () => void;
}

export function KeySheet({ assignmentId, item, onClose }: KeySheetProps) {
  const { t } = useTranslation('insights');
  const { exercise } = item;
  const isOrder = exercise.type === 'order';
  // The order that most students gave is the one that the teacher most likely wants to accept.
  const [response, setResponse] = useState(
    (isOrder && item.commonestWrongAnswer?.response) || getKeyResponse(exercise),
  );
  const [keepsAcceptedOrders, setKeepsAcceptedOrders] = useState(true);
  const correctKey = useCorrectKey(assignmentId, exercise.id);

  function regradeAnswers() {
    correctKey.mutate(
      { response, keepsAcceptedOrders },
      {
        onSuccess({ changedCount }) {
          showToast(t('key.regraded', { count: changedCount }));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('key.title')}
      footer={
        <Button label={t('key.regrade')} loading={correctKey.isPending} onPress={regradeAnswers} />
      }
    >
      <Text>{t(isOrder || exercise.type === 'match' ? 'key.swapHint' : 'key.chooseHint')}</Text>
      <KeyPicker exercise={exercise} value={response} onChange={setResponse} />
      {isOrder && (
        <SwitchRow
          title={t('key.keepOrders')}
          value={keepsAcceptedOrders}
          onValueChange={setKeepsAcceptedOrders}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('key.effect')}
      </Text>
      {correctKey.isError && (
        <Notice tone="danger" icon="alert-circle" message={translateError(correctKey.error)} />
      )}
    </Sheet>
  );
}
