import { StyleSheet, View } from 'react-native';

import { spacing, toneColorNames, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { SideMascot, type MascotPose } from './mascot';
import { Text } from './text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  pose?: MascotPose;
  title?: string;
  message?: string;
  action?: ButtonProps;
}

/** A tinted panel with an icon or the mascot, a short message and an optional action. */
export function Notice({ tone = 'neutral', icon, pose, title, message, action }: NoticeProps) {
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  const isNarrow = useIsNarrow();
  const color = tone === 'neutral' ? 'text' : toneColorNames[tone].text;
  return (
    <Card
      tone={tone === 'neutral' ? 'panel' : tone}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, pose && styles.centered]}
    >
      {pose && <SideMascot pose={pose} size={isNarrow ? 44 : 56} />}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        {!!title && (
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
        )}
        {!!message && <Text>{message}</Text>}
        {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10 },
  centered: { alignItems: 'center', paddingVertical: spacing.sm },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
