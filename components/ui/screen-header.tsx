import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title?: string;
  /** `tab` has a large title, `stack` a back button and `modal` a close button. */
  variant?: 'tab' | 'stack' | 'modal';
  headerEnd?: ReactNode;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
}

export function ScreenHeader({ title, variant = 'stack', headerEnd, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const isTab = variant === 'tab';
  const isModal = variant === 'modal';
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={t(isModal ? 'actions.close' : 'actions.back')}
          onPress={() => (onBack ? onBack() : navigation?.goBack())}
        />
      )}
      <Text
        role={title ? 'heading' : undefined}
        variant={isTab ? 'title' : 'button'}
        align={isTab ? 'start' : 'center'}
        numberOfLines={isTab ? 1 : 2}
        adjustsFontSizeToFit={isTab}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.end, !isTab && styles.balanced]}>{headerEnd}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  end: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  balanced: { minWidth: MIN_TOUCH_SIZE },
});
