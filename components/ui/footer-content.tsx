import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useFontScale } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';

const MAX_HEIGHT_RATIO = 0.5;

/** Under enlarged text a footer could fill the screen, so it scrolls, starting at its button. */
export function FooterContent(props: ViewProps) {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isEnlarged = useFontScale() > 1;
  // The scroll view is always there, so that a change of text size keeps a recording's state.
  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={isEnlarged}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => isEnlarged && scrollRef.current?.scrollToEnd({ animated: false })}
      style={[
        styles.scrollView,
        isEnlarged && [styles.divided, { maxHeight, borderColor: colors.divider }],
      ]}
    >
      <View {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  divided: { borderTopWidth: 1 },
});
