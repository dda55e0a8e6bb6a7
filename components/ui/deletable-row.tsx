import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from './dialog';
import { IconButton } from './icon-button';
import { Row } from './row';
import { spacing } from '@/constants/theme';

interface DeletableRowProps extends ComponentProps<typeof Row> {
  /** The confirmation's title and its statement of what is lost. */
  deletion: { title: string; message: string };
  onDelete: () => void;
}

export function DeletableRow({ deletion, onDelete, ...rowProps }: DeletableRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDeletion() {
    const confirmLabel = t('actions.delete');
    if (await confirm({ ...deletion, confirmLabel, isDestructive: true })) onDelete();
  }

  return (
    <View style={styles.line}>
      <Row {...rowProps} style={styles.row} />
      <IconButton
        icon="trash-outline"
        label={t('actions.deleteNamed', { name: rowProps.title })}
        onPress={() => void confirmDeletion()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flex: 1 },
});
