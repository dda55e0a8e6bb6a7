import { createContext, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useFontScale } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';

const MAX_HEIGHT_RATIO = 0.5;

/** Lets a control that tracks a slide lock the footer, whose native scrolling would take the touch. */
export const FooterScrollLock = createContext<(isLocked: boolean) => void>(() => undefined);

/** Under enlarged text a footer could fill the screen, so it scrolls, starting at its button. */
export function FooterContent(props: ViewProps) {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isEnlarged = useFontScale() > 1;
  const [isLocked, setIsLocked] = useState(false);
  // The scroll view is always there, so that a change of text size keeps a recording's state.
  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={isEnlarged && !isLocked}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => isEnlarged && scrollRef.current?.scrollToEnd({ animated: false })}
      style={[
        styles.scrollView,
        isEnlarged && [styles.divided, { maxHeight, borderColor: colors.divider }],
      ]}
    >
      <FooterScrollLock value={setIsLocked}>
        <View {...props} />
      </FooterScrollLock>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  divided: { borderTopWidth: 1 },
});
