import { Image } from 'expo-image';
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

export interface PhotoDraft {
  photo: Photo;
  /** Defaults to Chinese, whose recognizer reads Latin text too. */
  script?: TextScript;
  /** The user's corrections to the text that each script's recognizer read. */
  edits?: Partial<Record<TextScript, string>>;
}

interface PhotoTextProps {
  draft: PhotoDraft;
  onChange: (draft: PhotoDraft) => void;
  renderHeader: RenderHeader;
  onRetake: () => void;
}

/** Recognizes a photo's text on the device. Only the text, as the user leaves it, is sent. */
export function PhotoText({ draft, onChange, renderHeader, onRetake }: PhotoTextProps) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const { photo, script = 'chinese', edits = {} } = draft;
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
            onPress={() => onChange({ ...draft, script: option })}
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
            isInline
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
      onChangeText={(text) => onChange({ ...draft, edits: { ...edits, [script]: text } })}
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
