import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ChatBubble } from './chat-bubble';

const DOT_INDEXES = [0, 1, 2];

/** Reanimated skips the animation when the system asks for reduced motion. */
function PulsingDot({ index }: { index: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.25);
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: durations.slow }), -1, true);
    opacity.set(withDelay(index * durations.fast, pulse));
  }, [index, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, { backgroundColor: colors.link }, animatedStyle]} />;
}

/** Stands where the AI's reply will appear. */
export function TypingBubble() {
  const { t } = useTranslation('marking');
  return (
    <ChatBubble sender="ai">
      <View accessible role="progressbar" aria-label={t('chat.typing')} style={styles.dots}>
        {DOT_INDEXES.map((index) => (
          <PulsingDot key={index} index={index} />
        ))}
      </View>
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 5, paddingVertical: 7 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
