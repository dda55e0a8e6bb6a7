import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  getToneColors,
  MAX_CONTENT_WIDTH,
  OUTLINE_WIDTH,
  spacing,
  type Tone,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FooterContent } from './footer-content';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useRefreshControl } from './use-refresh-control';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  footerTone?: Tone;
  hasFooterBorder?: boolean;
  /** Pass false when the content scrolls by itself, as a List does. */
  scroll?: boolean;
  scrollEnabled?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Called when the content, or the space that it scrolls in, changes size. */
  onResize?: () => void;
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  footerTone,
  hasFooterBorder = footerTone !== undefined,
  scroll = true,
  scrollEnabled,
  scrollRef,
  onResize,
  onRefresh,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  // The tab bar covers the bottom inset itself.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  const pageStyle = [styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }];

  const headerView = header !== null && (
    <View style={[styles.column, styles.header]}>
      {header ?? <ScreenHeader {...headerProps} />}
    </View>
  );
  const footerView = !!footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        {
          backgroundColor: footerTone
            ? getToneColors(colors, footerTone).background
            : colors.background,
        },
        { borderColor: colors.outline, paddingBottom: bottomInset },
        hasFooterBorder && styles.footerBorder,
      ]}
    >
      <FooterContent style={[styles.column, styles.footer]}>{footer}</FooterContent>
    </View>
  );

  if (!scroll) {
    return (
      <View style={pageStyle}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          {headerView}
          <View style={[styles.column, styles.fill, { paddingBottom: contentInset }, contentStyle]}>
            {children}
          </View>
          {footerView}
        </KeyboardAvoidingView>
      </View>
    );
  }
  return (
    <View style={pageStyle}>
      {headerView}
      <KeyboardAwareScrollView
        ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
        bottomOffset={(footer ? footerHeight - bottomInset : 0) + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={scrollEnabled}
        refreshControl={refreshControl}
        onContentSizeChange={onResize}
        onLayout={onResize}
        tabIndex={0}
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View
          style={[
            styles.column,
            styles.grow,
            { paddingBottom: contentInset + spacing.lg },
            contentStyle,
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footerView && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          {footerView}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
  },
  header: { paddingTop: spacing.sm, paddingBottom: 14 },
  footer: { paddingVertical: spacing.md, gap: 10 },
  footerBorder: { borderTopWidth: OUTLINE_WIDTH },
});
