import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SLOW_PLAYBACK_RATE } from '@/constants/recording';
import { useAudioToggle, type AudioToggleOptions } from '@/hooks/use-audio-toggle';

interface ListenButtonProps extends Pick<AudioToggleOptions, 'url' | 'text' | 'autoPlay'> {
  slow?: boolean;
  /** Makes it a labelled button instead of a round one. */
  label?: string;
  size?: number;
  variant?: IconButtonProps['variant'];
}

/** Plays the audio at `url`, or else has the device voice speak `text`. */
export function ListenButton({
  slow,
  label,
  size,
  variant = 'raised',
  ...source
}: ListenButtonProps) {
  const { t } = useTranslation('audio');
  const rate = slow ? SLOW_PLAYBACK_RATE : 1;
  const { isPlaying, toggle } = useAudioToggle({ ...source, rate });
  const idleIcon = slow ? 'speedometer-outline' : 'volume-high';
  const icon = isPlaying ? 'stop' : idleIcon;

  if (label) {
    return <Button variant="secondary" size="small" icon={icon} label={label} onPress={toggle} />;
  }
  const showsRate = slow && !isPlaying;
  return (
    <IconButton
      variant={variant}
      size={size}
      icon={showsRate ? undefined : icon}
      label={isPlaying ? t('stop') : t(slow ? 'listenSlowly' : 'listen')}
      onPress={toggle}
    >
      <Text variant="badge" allowFontScaling={false}>{`${rate}×`}</Text>
    </IconButton>
  );
}
