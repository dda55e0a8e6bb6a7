import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordControl } from '@/components/audio/record-control';
import { VoiceBubble } from '@/components/audio/voice-bubble';
import { Button, ButtonRow } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FieldButton } from '@/components/ui/text-field';
import { useDevice } from '@/contexts/device-context';
import { showErrorToast } from '@/services/toast';

interface VoiceCommentButtonProps {
  /** A new recording on the device, or the one that the submission has. */
  voiceComment?: { fileKey?: string; url?: string };
  onChange: (uri: string | null) => Promise<void>;
}

export function VoiceCommentButton({ voiceComment, onChange }: VoiceCommentButtonProps) {
  const { t } = useTranslation(['insights', 'common']);
  const { files } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const fileKey = voiceComment?.fileKey;
  const localUri = useQuery({
    queryKey: ['stored-file', fileKey],
    queryFn: fileKey ? () => files.getUri(fileKey) : skipToken,
    networkMode: 'always',
    meta: { persist: false },
  }).data;
  const uri = localUri ?? voiceComment?.url;
  const changeRecording = (recordingUri: string | null) =>
    void onChange(recordingUri).catch(showErrorToast);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <FieldButton
        icon={voiceComment ? 'play-circle' : 'mic-outline'}
        label={t(voiceComment ? 'voiceComment.attached' : 'voiceComment.record')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={closeSheet} title={t('voiceComment.title')}>
        <Text color="textSecondary">{t('voiceComment.hint')}</Text>
        {uri && <VoiceBubble key={uri} uri={uri} />}
        {voiceComment ? (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common:actions.remove')}
              onPress={() => changeRecording(null)}
            />
            <Button label={t('common:actions.done')} onPress={closeSheet} />
          </ButtonRow>
        ) : (
          <RecordControl onRecorded={(recording) => changeRecording(recording.uri)} />
        )}
      </Sheet>
    </>
  );
}
