import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MicrophoneNeeded } from '@/components/audio/microphone-needed';
import { IllustrationTile } from '@/components/ui/illustration';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { usePermission } from '@/hooks/use-permission';
import { useIsOnline } from '@/hooks/use-sync';
import { useStartVoiceThread } from '@/hooks/use-voice-turn';

import { RequestStatus } from './request-status';

export const TOPIC_ILLUSTRATIONS = {
  weekend: 'popcorn',
  food: 'dumpling',
  travel: 'airplane',
  school: 'school',
  family: 'house',
  anything: 'speech-balloon',
} as const;

const TOPICS = Object.keys(TOPIC_ILLUSTRATIONS) as (keyof typeof TOPIC_ILLUSTRATIONS)[];

interface VoiceTopicsProps {
  header: ReactNode;
  onStarted: (threadId: string) => void;
}

export function VoiceTopics({ header, onStarted }: VoiceTopicsProps) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const isMicrophoneDenied = usePermission('microphone').status === 'denied';
  const start = useStartVoiceThread();

  return (
    <Screen header={header}>
      {isMicrophoneDenied ? (
        <MicrophoneNeeded />
      ) : (
        <Notice pose="listen" title={t('voice.welcomeTitle')} message={t('voice.welcomeMessage')} />
      )}
      <RequestStatus error={start.error} />
      <SectionLabel label={t('voice.topicsLabel')} />
      {TOPICS.map((topic) => {
        const isStarting = start.isPending && start.variables === topic;
        return (
          <Row
            key={topic}
            title={t(`voice.topics.${topic}`)}
            leading={<IllustrationTile name={TOPIC_ILLUSTRATIONS[topic]} />}
            trailing={isStarting && <ActivityIndicator aria-hidden />}
            showsChevron={!isStarting}
            disabled={isMicrophoneDenied || !isOnline || start.isPending}
            onPress={() => start.mutate(topic, { onSuccess: (thread) => onStarted(thread.id) })}
          />
        );
      })}
    </Screen>
  );
}
