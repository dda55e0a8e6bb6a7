import { useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useOverlayState, type ConfirmOptions } from '@/contexts/overlay-context';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { ModalFrame } from './modal-frame';
import { Text } from './text';

interface DialogProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message?: string;
  /** Stacked in order, the main action first. */
  actions: ButtonProps[];
  onClose: () => void;
}

export function Dialog({ visible, title, message, actions, onClose, children }: DialogProps) {
  if (!visible) return null;
  return (
    <ModalFrame label={title} onClose={onClose} style={styles.frame}>
      <Card style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!message && <Text color="textSecondary">{message}</Text>}
          {children}
        </ScrollView>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </Card>
    </ModalFrame>
  );
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
  ...dialogProps
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      visible
      onClose={() => onAnswer(false)}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: () => onAnswer(true),
        },
        {
          label: cancelLabel ?? t('actions.cancel'),
          variant: 'secondary',
          onPress: () => onAnswer(false),
        },
      ]}
    />
  );
}

/** Returns a function that asks a question in a dialog and resolves to the answer. */
export function useConfirm() {
  const { setOverlay } = useOverlayState();
  return useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => setOverlay({ kind: 'confirm', options, resolve })),
    [setOverlay],
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    padding: 20,
    gap: 10,
    borderRadius: radius.sheet,
  },
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
});
