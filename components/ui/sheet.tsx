import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, MAX_CONTENT_WIDTH, OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ModalFrame } from './modal-frame';
import { OverlayHost } from './overlay-host';
import { Text } from './text';

const DISMISS_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title?: string;
  /** Names a sheet that has no title. */
  accessibilityLabel?: string;
  footer?: ReactNode;
  /** Pass false for content that scrolls or handles drags by itself. */
  scroll?: boolean;
}

export function Sheet({ visible, ...sheetProps }: SheetProps) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  accessibilityLabel = title,
  footer,
  scroll = true,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => offset.set(withTiming(0, { duration: durations.normal })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: durations.fast }));
    });

  return (
    <ModalFrame label={accessibilityLabel} onClose={onClose} style={styles.frame}>
      <Animated.View
        style={[
          styles.sheet,
          { backgroundColor: colors.background, borderColor: colors.outline },
          { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.md },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Pressable
              role="button"
              aria-label={t('actions.close')}
              hitSlop={spacing.sm}
              onPress={onClose}
              style={styles.handleTarget}
            >
              <View style={[styles.handle, { backgroundColor: colors.gridLine }]} />
            </Pressable>
            {!!title && (
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinking]}>{children}</View>
        )}
        {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
      <OverlayHost />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: OUTLINE_WIDTH,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  handleTarget: { alignSelf: 'center', paddingVertical: spacing.md, paddingHorizontal: spacing.xl },
  handle: { width: 40, height: 4, borderRadius: radius.pill },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md },
  shrinking: { flexShrink: 1 },
  footer: { paddingTop: spacing.sm },
});
