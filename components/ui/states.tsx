import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-display';
import { isConnectionError, translateError } from '@/services/api/errors';

import { Button, type ButtonProps } from './button';
import { Mascot, type MascotPose } from './mascot';
import { Text } from './text';

/** Below this window height a smaller mascot keeps the action on screen. */
const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps extends PropsWithChildren {
  pose?: MascotPose;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ pose = 'idle', title, message, action, children }: EmptyStateProps) {
  const isShort = useWindowDimensions().height / useFontScale() < SHORT_WINDOW_HEIGHT;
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
