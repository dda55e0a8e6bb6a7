import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DirectionView } from '@/components/ui/direction-view';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';

type Response = Schemas['AnswerResponse'];

interface KeyPickerProps {
  exercise: Schemas['Exercise'];
  value: Response;
  onChange: (response: Response) => void;
}

/** Returns a chip per text. Pressing two of them swaps them. */
function useSwappableChips(texts: string[], onChange: (texts: string[]) => void) {
  const [firstIndex, setFirstIndex] = useState<number>();
  function pressChip(index: number) {
    if (firstIndex === undefined) return setFirstIndex(index);
    const swapped = { [index]: texts[firstIndex], [firstIndex]: texts[index] };
    onChange(texts.map((text, position) => swapped[position] ?? text));
    setFirstIndex(undefined);
  }
  return texts.map((text, index) => (
    <Chip
      key={index}
      label={text}
      selected={index === firstIndex}
      onPress={() => pressChip(index)}
    />
  ));
}

function OrderPicker({ value, onChange }: KeyPickerProps) {
  const chips = useSwappableChips(value.words ?? [], (words) => onChange({ words }));
  return (
    <DirectionView direction="ltr">
      <ChipRow wraps>{chips}</ChipRow>
    </DirectionView>
  );
}

function MatchPicker({ exercise, value, onChange }: KeyPickerProps) {
  const { t } = useTranslation('assistant');
  const chips = useSwappableChips(value.matches ?? [], (matches) => onChange({ matches }));
  return exercise.pairs?.map((pair, index) => (
    <Card key={index} style={styles.pair}>
      <Text variant="prompt" style={styles.side}>
        {pair.left || t('askWhy.picture', { number: index + 1 })}
      </Text>
      <Icon name="link" size={18} color="textSecondary" />
      <View style={[styles.side, styles.answer]}>{chips[index]}</View>
    </Card>
  ));
}

function OptionPicker({ exercise, value, onChange }: KeyPickerProps) {
  const { t } = useTranslation('assistant');
  const options = exercise.options?.map((label, optionIndex) => ({
    label,
    response: { optionIndex },
  })) ?? [
    { label: t('askWhy.true'), response: { value: true } },
    { label: t('askWhy.false'), response: { value: false } },
  ];
  const isSelected = (response: Response) =>
    response.optionIndex === value.optionIndex && response.value === value.value;
  return (
    <ChipRow wraps>
      {options.map(({ label, response }) => (
        <Chip
          key={label}
          label={label}
          selected={isSelected(response)}
          onPress={() => onChange(response)}
        />
      ))}
    </ChipRow>
  );
}

/** Lets the teacher give the right answer to an objective exercise. */
export function KeyPicker(props: KeyPickerProps) {
  if (props.exercise.type === 'order') return <OrderPicker {...props} />;
  if (props.exercise.type === 'match') return <MatchPicker {...props} />;
  return <OptionPicker {...props} />;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  side: { flex: 1 },
  answer: { alignItems: 'flex-end' },
});
