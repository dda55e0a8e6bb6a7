import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { DateTimePickerProps } from './types';

/** iOS draws its own compact button. Android only has a dialog, opened imperatively. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, onChange, accessibilityLabel, colors } = props;
  const options = {
    mode,
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativeDateTimePicker
        {...options}
        display="compact"
        locale={props.locale}
        themeVariant={props.colorScheme}
        accentColor={colors.accent}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: props.formattedValue }}
      android_ripple={{ color: colors.accent }}
      onPress={() => DateTimePickerAndroid.open(options)}
      style={[styles.button, { backgroundColor: colors.background }]}
    >
      <Text style={[styles.value, { color: colors.text }]}>{props.formattedValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, paddingHorizontal: 12, justifyContent: 'center', borderRadius: 8 },
  value: { fontSize: 16, fontWeight: '700' },
});
