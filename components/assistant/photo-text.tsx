import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useRecognizedText } from '@/hooks/use-recognized-text';
import { useTheme } from '@/hooks/use-theme';
import { TEXT_SCRIPTS, type Photo, type TextScript } from '@/services/device/types';

import type { RenderHeader } from './assistant-header';
import { TranslationForm } from './translation-form';

interface PhotoTextProps {
  photo: Photo;
  renderHeader: RenderHeader;
  onRetake: () => void;
}

/** Recognizes a photo's text on the device. Only the text, as the user leaves it, is sent. */
export function PhotoText({ photo, renderHeader, onRetake }: PhotoTextProps) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  // The Chinese recognizer reads Latin text too.
  const [script, setScript] = useState<TextScript>('chinese');
  const [edits, setEdits] = useState<Partial<Record<TextScript, string>>>({});
  const recognized = useRecognizedText(photo.uri, script);

  const source = (
    <>
      <View style={styles.source}>
        <Image
          source={{ uri: photo.uri }}
          accessibilityLabel={t('photo.preview')}
          style={[styles.thumbnail, { borderColor: colors.outline }]}
        />
        <View style={styles.notes}>
          <Text variant="captionStrong">{t('photo.scriptLabel')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('photo.unsupportedScripts')}
          </Text>
        </View>
      </View>
      <ChipRow>
        {TEXT_SCRIPTS.map((option) => (
          <Chip
            key={option}
            label={t(`photo.scripts.${option}`)}
            selected={option === script}
            onPress={() => setScript(option)}
          />
        ))}
      </ChipRow>
    </>
  );

  if (!recognized.data) {
    return (
      <Screen
        header={renderHeader()}
        footer={<Button icon="camera" label={t('photo.retake')} onPress={onRetake} />}
      >
        {source}
        {recognized.isPending ? (
          <Skeleton height={140} />
        ) : (
          <EmptyState
            pose="think"
            title={t(recognized.isError ? 'photo.failed' : 'photo.noText')}
          />
        )}
      </Screen>
    );
  }
  return (
    <TranslationForm
      header={renderHeader(
        <IconButton icon="camera-outline" label={t('photo.retake')} onPress={onRetake} />,
      )}
      label={t('photo.textLabel')}
      text={edits[script] ?? recognized.data}
      onChangeText={(text) => setEdits({ ...edits, [script]: text })}
      fromPhoto
    >
      {source}
    </TranslationForm>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 72, height: 72, borderRadius: radius.control, borderWidth: OUTLINE_WIDTH },
  notes: { flex: 1 },
});
