import { useTranslation } from 'react-i18next';

import { ExerciseFrame } from './exercise-frame';

import { Notice } from '@/components/ui/notice';

export function UnsupportedView() {
  const { t } = useTranslation('exercise');
  return (
    <ExerciseFrame hidesPrompt>
      <Notice
        tone="warning"
        pose="think"
        title={t('unsupported.title')}
        message={t('unsupported.message')}
      />
    </ExerciseFrame>
  );
}
