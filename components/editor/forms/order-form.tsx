import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldError } from '@/components/editor/field-error';
import { MaterialFields, PromptField } from '@/components/editor/question-fields';
import { MAX_LENGTHS } from '@/components/editor/rules';
import type { ExerciseFormDefinition, ExerciseFormProps } from '@/components/editor/types';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { FieldButton } from '@/components/ui/text-field';
import { removeAt } from '@/utils/arrays';
import { countCodePoints } from '@/utils/text';

import { OrderBuilderSheet } from './order-builder-sheet';
import { SentenceWordsField } from './sentence-words-field';

const MAX_WORDS = 20;
const MAX_ORDERS = 10;
/** Two words have one other order, which must stay wrong. */
const MIN_WORDS_FOR_OTHER_ORDERS = 3;

function OrderForm(props: ExerciseFormProps) {
  const { t } = useTranslation('editor');
  const { content, onChange, getError } = props;
  const [isBuildingOrder, setIsBuildingOrder] = useState(false);
  const [words = [], ...otherOrders] = content.answer?.orders ?? [];
  const setOrders = (...orders: string[][]) => onChange({ answer: { orders } });

  return (
    <>
      <SentenceWordsField
        words={words}
        onChange={(nextWords) => setOrders(nextWords, ...otherOrders)}
        error={getError('answer.orders.0')}
      />
      {otherOrders.length > 0 && (
        <RowGroup>
          {otherOrders.map((order, index) => (
            <GroupRow
              key={order.join(' ')}
              icon={getError(`answer.orders.${index + 1}`) ? 'alert-circle' : 'checkmark'}
              title={order.join(' ')}
              subtitle={getError(`answer.orders.${index + 1}`)}
              trailing={
                <FieldButton
                  icon="close"
                  label={t('order.removeOrder', { sentence: order.join('') })}
                  onPress={() => setOrders(words, ...removeAt(otherOrders, index))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <FieldError message={getError('answer.orders') && t('order.noWrongOrder')} />
      {words.length >= MIN_WORDS_FOR_OTHER_ORDERS && otherOrders.length + 1 < MAX_ORDERS && (
        <Button
          variant="text"
          icon="add"
          label={t('order.addOrder')}
          onPress={() => setIsBuildingOrder(true)}
        />
      )}
      <MaterialFields {...props} label={t('order.translation')} />
      <PromptField
        {...props}
        label={t('fields.instruction')}
        placeholder={t('order.instruction')}
      />
      {isBuildingOrder && (
        <OrderBuilderSheet
          orders={[words, ...otherOrders]}
          onClose={() => setIsBuildingOrder(false)}
          onAdd={(order) => {
            setOrders(words, ...otherOrders, order);
            setIsBuildingOrder(false);
          }}
        />
      )}
    </>
  );
}

function findOrderError(order: string[], firstOrder: string[]): string | undefined {
  if (order.length < 2) return 'too_few_words';
  if (order.length > MAX_WORDS) return 'too_many_words';
  if (order.some((word) => countCodePoints(word) > MAX_LENGTHS.chip)) return 'too_long';
  const hasSameWords = [...order].sort().join(' ') === [...firstOrder].sort().join(' ');
  return hasSameWords ? undefined : 'different_words';
}

const ordersSchema = z.array(z.array(z.string())).superRefine((orders, context) =>
  orders.forEach((order, index) => {
    const message = findOrderError(order, orders[0] ?? []);
    if (message) context.addIssue({ code: 'custom', path: [index], message });
  }),
);

export const orderForm: ExerciseFormDefinition = {
  Form: OrderForm,
  skills: ['write', 'read', 'listen'],
  initialContent: { answer: { orders: [[]] } },
  schema: z.object({ answer: z.object({ orders: ordersSchema }) }),
};
