import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { usePhotoActions } from '@/components/editor/use-photo-actions';
import { useActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { FieldButton, TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/contexts/device-context';
import { useDraft } from '@/hooks/use-draft';
import { showErrorToast, showToast } from '@/services/toast';

import type { StartingPointProps } from './types';

const MAX_FILE_BYTES = 2 * 1024 * 1024;

interface WordListStartProps extends StartingPointProps {
  /** Fills the field in place of the teacher's saved text, which is left as it is. */
  words?: string[];
}

export function WordListStart({ classId, switcher, words }: WordListStartProps) {
  const { t } = useTranslation(['authoring', 'teaching', 'common']);
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const { clipboard, documentPicker, textRecognizer } = useDevice();
  const draftKey = words ? undefined : `word-list/${classId}`;
  const [draft, setText] = useDraft(draftKey, z.string());
  const text = draft ?? words?.join('\n') ?? '';

  const appendText = (addition: string) =>
    setText([text.trimEnd(), addition].filter(Boolean).join('\n'));

  const recognition = useMutation({
    mutationFn: (uri: string) => textRecognizer.recognizeLines(uri, 'chinese'),
    onSuccess: (lines) =>
      lines.length > 0 ? appendText(lines.join('\n')) : showToast(t('words.noText'), 'warning'),
    onError: showErrorToast,
  });
  const photoActions = usePhotoActions((photo) => recognition.mutate(photo.uri));

  async function pasteText() {
    const pasted = await clipboard.getText();
    if (pasted.trim()) appendText(pasted);
    else showToast(t('words.clipboardEmpty'), 'warning');
  }

  async function pickFile() {
    const file = await documentPicker.pick();
    if (!file) return;
    if (file.sizeBytes > MAX_FILE_BYTES)
      return showToast(t('errors.word_list_too_large'), 'danger');
    const source = { fileUri: file.uri };
    navigation.navigate('WordListPreview', { classId, source });
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.source } as const;
  return (
    <Screen
      title={t('teaching:newAssignment')}
      footer={
        <Button
          label={t('common:actions.continue')}
          disabled={text.trim() === ''}
          onPress={() =>
            navigation.navigate('WordListPreview', { classId, source: { text }, draftKey })
          }
        />
      }
    >
      {switcher}
      <Notice pose="idle" title={t('words.title')} message={t('words.message')} />
      <View style={styles.sources}>
        <Button
          {...buttonProps}
          icon="clipboard-outline"
          label={t('words.paste')}
          onPress={() => void pasteText().catch(showErrorToast)}
        />
        <Button
          {...buttonProps}
          icon="document-outline"
          label={t('words.file')}
          onPress={() => void pickFile().catch(showErrorToast)}
        />
        <Button
          {...buttonProps}
          icon="camera-outline"
          label={t('words.photo')}
          loading={recognition.isPending}
          onPress={() => showActionSheet({ title: t('words.photoTitle'), actions: photoActions })}
        />
      </View>
      <TextField
        label={t('words.field')}
        placeholder={t('words.example')}
        hint={t('words.hint')}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
        style={styles.input}
        trailing={
          text !== '' && (
            <FieldButton
              icon="close-circle"
              label={t('common:actions.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1 },
  input: { height: 260, fontSize: 17 },
});
