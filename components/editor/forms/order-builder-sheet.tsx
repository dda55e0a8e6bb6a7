import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/editor/field-error';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toggleItem } from '@/utils/arrays';

interface OrderBuilderSheetProps {
  /** The accepted orders so far; the first gives the words. */
  orders: string[][];
  onAdd: (order: string[]) => void;
  onClose: () => void;
}

/** Builds another order by tapping, so that it has exactly the words of the first. */
export function OrderBuilderSheet({ orders, onAdd, onClose }: OrderBuilderSheetProps) {
  const { t } = useTranslation('editor');
  const words = orders[0] ?? [];
  const [chosenIndexes, setChosenIndexes] = useState<number[]>([]);
  const order = chosenIndexes.map((index) => words[index] ?? '');
  const isAccepted = orders.some((accepted) => accepted.join('') === order.join(''));

  const renderChip = (index: number, disabled = false) => (
    <Chip
      key={index}
      label={words[index] ?? ''}
      disabled={disabled}
      onPress={() => setChosenIndexes(toggleItem(chosenIndexes, index))}
    />
  );

  return (
    <Sheet
      visible
      title={t('order.addOrder')}
      onClose={onClose}
      footer={
        <Button
          label={t('order.acceptOrder')}
          disabled={order.length < words.length || isAccepted}
          onPress={() => onAdd(order)}
        />
      }
    >
      <Text color="textSecondary">{t('order.builderHint')}</Text>
      <Card style={styles.sentence}>
        <ChipRow wraps>{chosenIndexes.map((index) => renderChip(index))}</ChipRow>
      </Card>
      <FieldError message={isAccepted ? t('order.alreadyAccepted') : undefined} />
      <ChipRow wraps>
        {words.map((_, index) => renderChip(index, chosenIndexes.includes(index)))}
      </ChipRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sentence: { minHeight: 72 },
});
