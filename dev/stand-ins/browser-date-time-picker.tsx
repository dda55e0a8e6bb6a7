import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from '@/services/device/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, colors } = props;

  function handleChange(text: string) {
    const date = mode === 'date' ? text : format(value, INPUT_FORMATS.date);
    const time = mode === 'time' ? text : format(value, INPUT_FORMATS.time);
    const next = parse(`${date} ${time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value);
    if (isValid(next)) props.onChange(next);
  }

  return (
    <input
      type={mode}
      aria-label={props.accessibilityLabel}
      value={format(value, INPUT_FORMATS[mode])}
      min={mode === 'date' && minimumDate ? format(minimumDate, INPUT_FORMATS.date) : undefined}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        minHeight: 44,
        padding: '0 10px',
        border: 0,
        borderRadius: 8,
        font: '700 15px sans-serif',
        color: colors.text,
        background: colors.background,
        colorScheme: props.colorScheme,
      }}
    />
  );
}
