import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/contexts/device-context';
import { useFormatters } from '@/hooks/use-formatters';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

interface DueDateFieldProps {
  value: Date;
  onChange: (value: Date) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps) {
  const { t } = useTranslation('teaching');
  const { DateTimePicker } = useDevice();
  const { colors, scheme } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const pickerProps = {
    value,
    onChange,
    locale: useLanguage(),
    colorScheme: scheme,
    colors: { text: colors.text, background: colors.panel, accent: colors.link },
  };

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{t('dueDate.label')}</Text>
      <View style={styles.pickers}>
        <DateTimePicker
          {...pickerProps}
          mode="date"
          formattedValue={formatDate(value)}
          accessibilityLabel={t('dueDate.date')}
        />
        <DateTimePicker
          {...pickerProps}
          mode="time"
          formattedValue={formatTime(value)}
          accessibilityLabel={t('dueDate.time')}
        />
      </View>
      {isPast(value) && (
        <Text role="alert" variant="caption" color="warning">
          {t('dueDate.past')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
