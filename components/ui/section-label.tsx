import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

interface SectionLabelProps {
  label: string;
  count?: number;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ label, count, style }: SectionLabelProps) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={[styles.label, style]}>
      {count === undefined ? label : `${label} · ${count}`}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
