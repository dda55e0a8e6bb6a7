import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { EmptyState } from './states';

/** Fills a screen while the model writes something whose layout is not known yet. */
export function WaitingState({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EmptyState pose="think" title={title} message={message}>
      <ActivityIndicator
        aria-label={t('loading')}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.md },
});
