import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-display';

import { Card } from './card';
import { Icon } from './icon';
import { RaisedPressable, type RaisedPressableProps } from './raised-pressable';
import { Text } from './text';

/** `trailing` moves below the title when it would leave the title less than this. */
const MIN_TEXT_WIDTH = 112;

interface RowProps extends RaisedPressableProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** In a pressable row this must not be a control: screen readers cannot reach a nested one. */
  trailing?: ReactNode;
  showsChevron?: boolean;
}

/** A list row, raised if it has `onPress`. `children` go below the title line. */
export function Row({
  title,
  subtitle,
  leading,
  trailing,
  showsChevron,
  children,
  ...pressableProps
}: RowProps) {
  const fontScale = useFontScale();
  const content = (
    <>
      <View style={styles.line}>
        {leading}
        <View style={styles.wrappingLine}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="rowTitle" numberOfLines={3}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" color="textSecondary" numberOfLines={5}>
                {subtitle}
              </Text>
            )}
          </View>
          {!!trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {showsChevron && <Icon name="chevron-forward" size={20} />}
      </View>
      {children}
    </>
  );
  if (!pressableProps.onPress) {
    return (
      <Card testID={pressableProps.testID} style={[styles.face, pressableProps.style]}>
        {content}
      </Card>
    );
  }
  return (
    <RaisedPressable {...pressableProps} faceStyle={styles.face}>
      {content}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 60, justifyContent: 'center', padding: spacing.md, gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wrappingLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
});
