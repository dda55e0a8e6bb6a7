import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { spacing } from '@/constants/theme';

interface HistoryRowProps extends ComponentProps<typeof Row> {
  /** The confirmation's title and its statement of what is lost. */
  deletion: { title: string; message: string };
  onDelete: () => void;
}

export function HistoryRow({ deletion, onDelete, ...rowProps }: HistoryRowProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const confirm = useConfirm();

  async function confirmDeletion() {
    const confirmLabel = t('common:actions.delete');
    if (await confirm({ ...deletion, confirmLabel, isDestructive: true })) onDelete();
  }

  return (
    <View style={styles.line}>
      <Row {...rowProps} style={styles.row} />
      <IconButton
        icon="trash-outline"
        label={t('history.deleteNamed', { name: rowProps.title })}
        onPress={() => void confirmDeletion()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flex: 1 },
});
