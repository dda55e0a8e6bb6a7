import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';
import { isConnectionError, translateError } from '@/services/api/errors';

import { Button, type ButtonProps } from './button';
import { Mascot, type MascotPose } from './mascot';
import { Notice } from './notice';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  pose?: MascotPose;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** The state follows other content, so a short screen has room only for a Notice. */
  isInline?: boolean;
}

export function EmptyState({
  pose = 'idle',
  title,
  message,
  action,
  isInline,
  children,
}: EmptyStateProps) {
  const isShort = useIsShort();
  if (isShort && isInline) return <Notice {...{ pose, title, message, action }} />;
  return (
    <View style={[styles.state, isShort && styles.short]}>
      <Mascot pose={pose} size={isShort ? 96 : 136} />
      <Text role="heading" variant="prompt" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

function useRetryAction(onRetry?: () => void): ButtonProps | undefined {
  const { t } = useTranslation();
  if (!onRetry) return undefined;
  return { label: t('actions.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry };
}

export function OfflineState({ message, onRetry }: { message?: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      pose="think"
      title={t('needsConnection')}
      message={message ?? t('states.offlineMessage')}
      action={useRetryAction(onRetry)}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const action = useRetryAction(onRetry);
  const message = translateError(error);
  if (isConnectionError(error)) return <OfflineState message={message} onRetry={onRetry} />;
  return <EmptyState pose="sad" title={t('states.errorTitle')} message={message} action={action} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  short: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
});
