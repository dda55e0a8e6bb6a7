import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { LevelBars } from './level-bars';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SLOW_PLAYBACK_RATE } from '@/constants/recording';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useAudioToggle, type AudioToggleOptions } from '@/hooks/use-audio-toggle';
import { useTheme } from '@/hooks/use-theme';
import type { PlaybackProgress } from '@/services/device/types';
import { formatDuration } from '@/utils/duration';

/** The bars show playback progress; their heights are decoration. */
const BAR_LEVELS = [
  1, 9, 3, 3, 2, 6, 7, 8, 3, 3, 1, 7, 2, 10, 4, 6, 2, 3, 7, 9, 4, 2, 6, 8, 3, 1,
].map((level) => level / 10);

interface VoiceBubbleProps extends Pick<
  AudioToggleOptions,
  'text' | 'autoPlay' | 'onAutoPlay' | 'onEnded'
> {
  /** A server file's signed path, or a local URI. */
  uri?: string;
  durationMs?: number;
  hasSlowReplay?: boolean;
  /** Omits the panel, for use inside a chat bubble. */
  isBare?: boolean;
}

export function VoiceBubble({
  uri,
  durationMs,
  hasSlowReplay,
  isBare,
  ...options
}: VoiceBubbleProps) {
  const { t } = useTranslation('audio');
  const { colors } = useTheme();
  const [progress, setProgress] = useState<PlaybackProgress>();
  const { isPlaying, start, toggle } = useAudioToggle({
    ...options,
    url: uri,
    onProgress: setProgress,
  });
  const totalMs = durationMs ?? progress?.durationMs;
  const positionMs = isPlaying ? progress?.positionMs : undefined;
  const displayedMs = positionMs ?? totalMs;

  return (
    <View style={[styles.row, !isBare && [styles.panel, { backgroundColor: colors.panel }]]}>
      <IconButton
        variant="primary"
        size={38}
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? t('stop') : t(options.text ? 'listen' : 'play')}
        onPress={toggle}
      />
      <LevelBars
        levels={BAR_LEVELS}
        color={isPlaying && !uri ? 'primary' : 'text'}
        progress={positionMs && totalMs ? positionMs / totalMs : 0}
      />
      {displayedMs !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatDuration(displayedMs)}
        </Text>
      )}
      {hasSlowReplay && (
        <Pressable
          role="button"
          aria-label={t('listenSlowly')}
          onPress={() => void start({ rate: SLOW_PLAYBACK_RATE })}
          style={({ pressed }) => [styles.slowTarget, pressed && styles.pressed]}
        >
          <Badge label={`${SLOW_PLAYBACK_RATE}×`} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  time: { fontVariant: ['tabular-nums'] },
  slowTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: DISABLED_OPACITY },
});
