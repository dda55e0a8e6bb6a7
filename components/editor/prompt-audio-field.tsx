import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './field-error';
import type { ExerciseContent, ExerciseFormProps } from './types';

import { RecordControl } from '@/components/audio/record-control';
import { VoiceBubble } from '@/components/audio/voice-bubble';
import { Button, ButtonRow } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSynthesizeSpeech } from '@/hooks/use-speech';
import { useUploadFile } from '@/hooks/use-upload-file';
import type { Schemas } from '@/services/api/client';
import { translateError } from '@/services/api/errors';
import { countCodePoints } from '@/utils/text';

const MAX_SYNTHESIS_LENGTH = 400;

function getSpokenText({ audioText, referenceText }: ExerciseContent): string {
  return audioText?.trim() || referenceText?.trim() || '';
}

/** Lets the teacher record the exercise's audio or have the server synthesize it. */
export function PromptAudioField({ content, onChange, getError }: ExerciseFormProps) {
  const { t } = useTranslation('speaking');
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const upload = useUploadFile('audio');
  const synthesis = useSynthesizeSpeech();
  const text = getSpokenText(content);
  const [textAtAttachment, setTextAtAttachment] = useState(text);
  const isBusy = upload.isPending || synthesis.isPending;

  function attachAudio(file: Schemas['StoredFile']) {
    setTextAtAttachment(text);
    onChange({ promptAudioId: file.id, promptAudioUrl: file.url });
  }

  function uploadRecording(uri: string) {
    setIsRecorderOpen(false);
    synthesis.reset();
    upload.mutate(uri, { onSuccess: attachAudio });
  }

  function synthesizeAudio() {
    upload.reset();
    synthesis.mutate(text, { onSuccess: attachAudio });
  }

  return (
    <View style={styles.field}>
      <SectionLabel label={t('editor.audio')} />
      {content.promptAudioId ? (
        <>
          <View style={styles.row}>
            <View style={styles.fill}>
              <VoiceBubble key={content.promptAudioId} uri={content.promptAudioUrl} />
            </View>
            <IconButton
              icon="trash-outline"
              label={t('editor.remove')}
              onPress={() => onChange({ promptAudioId: undefined, promptAudioUrl: undefined })}
            />
          </View>
          {!!textAtAttachment && text !== textAtAttachment && (
            <Notice tone="warning" icon="alert-circle-outline" message={t('editor.textChanged')} />
          )}
        </>
      ) : (
        <>
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              icon="mic"
              label={t('editor.record')}
              loading={upload.isPending}
              disabled={isBusy}
              onPress={() => setIsRecorderOpen(true)}
            />
            <Button
              variant="secondary"
              size="small"
              icon="sparkles"
              label={t('editor.generate')}
              loading={synthesis.isPending}
              disabled={isBusy || !text || countCodePoints(text) > MAX_SYNTHESIS_LENGTH}
              onPress={synthesizeAudio}
            />
          </ButtonRow>
          <Text variant="caption" color="textSecondary">
            {t('editor.audioHint', { limit: MAX_SYNTHESIS_LENGTH })}
          </Text>
        </>
      )}
      {upload.isError && (
        <Notice
          tone="danger"
          message={translateError(upload.error)}
          action={{
            label: t('editor.uploadAgain'),
            onPress: () => uploadRecording(upload.variables),
          }}
        />
      )}
      <FieldError
        message={synthesis.isError ? translateError(synthesis.error) : getError('promptAudioId')}
      />
      <Sheet
        visible={isRecorderOpen}
        title={t('editor.recordTitle')}
        onClose={() => setIsRecorderOpen(false)}
        footer={<RecordControl onRecorded={({ uri }) => uploadRecording(uri)} />}
      >
        {!!text && <Text style={styles.script}>{text}</Text>}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  script: { fontSize: 24, lineHeight: 36 },
});
