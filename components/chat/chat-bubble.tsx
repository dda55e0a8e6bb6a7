import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { OUTLINE_WIDTH, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useTheme } from '@/hooks/use-theme';

const CORNER_RADIUS = 18;
const TAIL_RADIUS = 5;

interface ChatBubbleProps extends PropsWithChildren {
  sender: 'user' | 'ai';
  style?: StyleProp<ViewStyle>;
}

export function ChatBubble({ sender, style, children }: ChatBubbleProps) {
  const { colors } = useTheme();
  const backgroundColor = sender === 'user' ? colors.infoBackground : colors.surface;
  const maxWidth = useIsNarrow() ? '96%' : '88%';
  return (
    <View
      style={[
        styles.bubble,
        styles[sender],
        { maxWidth, backgroundColor, borderColor: colors.outline },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
  },
  user: { alignSelf: 'flex-end', borderBottomEndRadius: TAIL_RADIUS },
  ai: { alignSelf: 'flex-start', borderBottomStartRadius: TAIL_RADIUS },
});
