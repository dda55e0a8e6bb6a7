import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { countCodePoints } from '@/utils/text';

export const CONTROL_SIZE = 52;

interface ChatComposerProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  maxCharacters: number;
  /** Receives the trimmed text. The caller clears `value`. */
  onSend: (text: string) => void;
  /** Blocks sending; typing stays possible. */
  isSendDisabled?: boolean;
  /** Takes the place of Send, as a microphone or Stop button does. */
  action?: ReactNode;
}

export function ChatComposer(props: ChatComposerProps) {
  const { value, maxCharacters } = props;
  const { t } = useTranslation('marking');
  const { formatNumber } = useFormatters();
  const text = value.trim();
  const length = countCodePoints(text);
  const isTooLong = length > maxCharacters;

  return (
    <View style={styles.composer}>
      <View style={styles.row}>
        <TextField
          label={props.label}
          hidesLabel
          placeholder={props.placeholder}
          value={value}
          onChangeText={props.onChangeText}
          multiline
          containerStyle={styles.field}
          style={styles.input}
        />
        {props.action || (
          <IconButton
            icon="arrow-up"
            label={t('chat.send')}
            variant="primary"
            size={CONTROL_SIZE}
            disabled={props.isSendDisabled || length === 0 || isTooLong}
            onPress={() => props.onSend(text)}
          />
        )}
      </View>
      {isTooLong && (
        <Text variant="captionStrong" color="danger" role="alert">
          {t('chat.tooLong', { length: formatNumber(length), limit: formatNumber(maxCharacters) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 120, paddingVertical: spacing.md, fontSize: 17 },
});
