import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_CONTENT_WIDTH, OUTLINE_WIDTH, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { triggerHaptic } from '@/services/haptics';

import { TABS } from './tabs';
import type { TabName } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as TabName];
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => {
                triggerHaptic('selection');
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name, route.params);
              }}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: isSelected ? colors.selected : colors.background },
                ]}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              </View>
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: OUTLINE_WIDTH },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: spacing.sm, paddingBottom: 6 },
  pressed: { opacity: 0.6 },
  pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11, lineHeight: 16 },
});
