import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './card';
import { SideMascot, type MascotPose } from './mascot';
import { Text } from './text';

interface HeroCardProps extends PropsWithChildren {
  label: string;
  title: string;
  caption?: string;
  pose: MascotPose;
}

/** The blue card that leads a tab. `children` are its buttons. */
export function HeroCard({ label, title, caption, pose, children }: HeroCardProps) {
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.texts}>
          <Text variant="label">{label}</Text>
          <Text role="heading" variant="prompt">
            {title}
          </Text>
          {!!caption && <Text variant="caption">{caption}</Text>}
        </View>
        <SideMascot pose={pose} size={80} />
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: spacing.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
