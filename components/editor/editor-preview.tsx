import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { ExercisePreview } from '@/components/exercises/exercise-preview';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import type { Schemas } from '@/services/api/client';

import type { ExerciseContent } from './types';

interface EditorPreviewProps {
  /** Undefined while the exercise is incomplete. */
  content?: ExerciseContent;
  annotations?: Schemas['Annotations'];
}

export function EditorPreview({ content, annotations = {} }: EditorPreviewProps) {
  const { t } = useTranslation('editor');
  const shownContent = useDeferredValue(content);
  return (
    <>
      <SectionLabel label={t('preview.title')} />
      {shownContent ? (
        <Card testID="exercise-preview">
          <ExercisePreview
            exercise={{ ...shownContent, id: 'preview', maxScore: 100, annotations }}
          />
        </Card>
      ) : (
        <Notice pose="think" message={t('preview.incomplete')} />
      )}
    </>
  );
}
