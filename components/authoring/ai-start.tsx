import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { WaitingState } from '@/components/ui/waiting-state';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-sync';
import { useCreateAiDraft } from '@/hooks/use-teacher-assignments';
import { translateError } from '@/services/api/errors';
import { deriveTitle, getDefaultDueDate } from '@/utils/assignment-rules';
import { EXERCISE_TYPES } from '@/utils/exercise-content';
import { countCodePoints } from '@/utils/text';

import { TypeCountRow } from './type-count-row';
import type { StartingPointProps } from './types';

const MAX_MATERIAL_LENGTH = 2000;
const MAX_EXERCISES = 12;
const LEVEL_OPTIONS = ['1', '2', '3', '4', '5', '6'].map((value) => ({ value, label: value }));

const briefSchema = z.object({
  material: z.string(),
  level: z.number(),
  counts: z.partialRecord(z.enum(EXERCISE_TYPES), z.number()),
});
const DEFAULT_BRIEF: z.infer<typeof briefSchema> = {
  material: '',
  level: 2,
  counts: { choice: 2, truefalse: 1, match: 1, order: 1, speaking: 1 },
};

export function AiStart({ classId, switcher, onCreated }: StartingPointProps) {
  const { t } = useTranslation(['authoring', 'teaching', 'common']);
  const isOnline = useIsOnline();
  const createDraft = useCreateAiDraft(classId);
  const [brief = DEFAULT_BRIEF, setBrief] = useDraft(`ai-brief/${classId}`, briefSchema);

  const material = brief.material.trim();
  const types = EXERCISE_TYPES.flatMap((type) =>
    Array.from({ length: brief.counts[type] ?? 0 }, () => type),
  );
  const isValid =
    material !== '' && countCodePoints(material) <= MAX_MATERIAL_LENGTH && types.length > 0;

  const draftExercises = () =>
    createDraft.mutate(
      {
        material,
        types,
        level: brief.level,
        title: deriveTitle(material),
        dueAt: getDefaultDueDate(new Date()).toISOString(),
      },
      {
        onSuccess: ({ assignment }) => {
          // The level and the mix of types stay for the class's next assignment.
          setBrief({ ...brief, material: '' });
          onCreated(assignment.id);
        },
      },
    );

  if (createDraft.isPending) {
    return (
      <Screen title={t('teaching:newAssignment')}>
        <WaitingState title={t('ai.working')} message={t('ai.workingMessage')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('teaching:newAssignment')}
      footer={
        <Button
          icon={isOnline ? 'sparkles' : 'cloud-offline-outline'}
          label={isOnline ? t('ai.draft', { count: types.length }) : t('common:needsConnection')}
          disabled={!isValid || !isOnline}
          onPress={draftExercises}
        />
      }
    >
      {switcher}
      {createDraft.error && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={translateError(createDraft.error)}
          message={t('ai.failedHint')}
        />
      )}
      <TextField
        label={t('ai.material')}
        placeholder={t('ai.materialExample')}
        multiline
        value={brief.material}
        onChangeText={(text) => setBrief({ ...brief, material: text })}
        maxCharacters={MAX_MATERIAL_LENGTH}
      />
      <SectionLabel label={t('ai.level')} />
      <SegmentedControl
        accessibilityLabel={t('ai.level')}
        options={LEVEL_OPTIONS}
        value={String(brief.level)}
        onChange={(level) => setBrief({ ...brief, level: Number(level) })}
      />
      <SectionLabel label={t('ai.types', { limit: MAX_EXERCISES })} />
      <RowGroup>
        {EXERCISE_TYPES.map((type) => (
          <TypeCountRow
            key={type}
            type={type}
            count={brief.counts[type] ?? 0}
            canIncrease={types.length < MAX_EXERCISES}
            onChange={(count) => setBrief({ ...brief, counts: { ...brief.counts, [type]: count } })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
