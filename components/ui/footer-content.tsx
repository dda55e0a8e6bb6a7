import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useFontScale } from '@/hooks/use-display';

const MAX_HEIGHT_RATIO = 0.5;

/** Under enlarged text a footer could fill the screen, so it scrolls, starting at its button. */
export function FooterContent(props: ViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  if (useFontScale() <= 1) return <View {...props} />;
  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={{ maxHeight }}
    >
      <View {...props} />
    </ScrollView>
  );
}
