import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useOpenWord } from '@/contexts/word-lookup-context';

interface WordRowProps {
  text: string;
  pinyin: string;
  meaning: string;
  /** Drawn over the row's end, as a sibling: screen readers cannot reach a nested control. */
  action?: ReactNode;
}

/** A word in a list. Pressing it opens the word sheet. */
export function WordRow({ text, pinyin, meaning, action }: WordRowProps) {
  const openWord = useOpenWord();
  return (
    <View>
      <RaisedPressable
        aria-label={`${text}, ${pinyin}, ${meaning}`}
        onPress={() => openWord?.({ text, pinyin })}
        faceStyle={[styles.face, !!action && styles.withAction]}
      >
        <View style={styles.headword}>
          <Text style={styles.characters}>{text}</Text>
          <Text variant="rowTitle" color="link" style={styles.pinyin}>
            {pinyin}
          </Text>
        </View>
        <Text color="textSecondary" numberOfLines={2}>
          {meaning}
        </Text>
      </RaisedPressable>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { paddingVertical: spacing.sm, paddingHorizontal: 14 },
  withAction: { paddingEnd: MIN_TOUCH_SIZE + spacing.sm },
  headword: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  characters: { flexShrink: 1, fontSize: 26, lineHeight: 35 },
  pinyin: { flexShrink: 1, maxWidth: '100%' },
  action: {
    position: 'absolute',
    top: 0,
    bottom: spacing.xs,
    end: spacing.xs,
    justifyContent: 'center',
  },
});
