import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/hooks/use-draft';
import { useStartPractice } from '@/hooks/use-practice';
import type { ScreenProps } from '@/navigation/types';
import { translateError } from '@/services/api/errors';
import { containsHan } from '@/utils/annotated-layout';
import { countCodePoints } from '@/utils/text';

const MAX_TEXT_LENGTH = 400;
const draftSchema = z.string();

/** Starts a speaking drill on the learner's own text, or a dialogue in their own situation. */
export function OwnPracticeScreen({ navigation, route }: ScreenProps<'OwnPractice'>) {
  const { t } = useTranslation(['practice', 'common']);
  const { mode } = route.params;
  const [text = '', setText, clearText] = useDraft(`own-practice:${mode}`, draftSchema);
  const [hasTriedToStart, setHasTriedToStart] = useState(false);
  const startPractice = useStartPractice();
  const section = mode === 'speaking' ? 'ownText' : 'ownScenario';
  const title = t(`${section}.title`);

  function findTextError(): string | undefined {
    if (!text.trim()) return t('common:fieldErrors.required');
    if (countCodePoints(text) > MAX_TEXT_LENGTH) return t('common:fieldErrors.too_long');
    if (mode === 'speaking' && !containsHan(text)) return t('ownText.needsChinese');
    return undefined;
  }

  function startSet() {
    setHasTriedToStart(true);
    if (findTextError()) return;
    startPractice.mutate(
      { mode, text, title },
      {
        onSuccess: ({ submissionId }) => {
          clearText();
          navigation.replace('PracticeRunner', { submissionId });
        },
      },
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common:actions.start')}
          loading={startPractice.isPending}
          onPress={startSet}
        />
      }
    >
      <TextField
        label={t(`${section}.label`)}
        hint={t(`${section}.hint`)}
        value={text}
        onChangeText={setText}
        error={hasTriedToStart ? findTextError() : undefined}
        maxCharacters={MAX_TEXT_LENGTH}
        isChinese={mode === 'speaking'}
        multiline
        autoFocus
      />
      {startPractice.error && (
        <Notice tone="danger" icon="alert-circle" message={translateError(startPractice.error)} />
      )}
    </Screen>
  );
}
