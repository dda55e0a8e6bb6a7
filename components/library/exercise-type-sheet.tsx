import { useTranslation } from 'react-i18next';

import { EXERCISE_FORMS } from '@/components/editor/exercise-forms';
import { TYPE_ILLUSTRATIONS } from '@/components/exercises/type-illustrations';
import { IllustrationTile } from '@/components/ui/illustration';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { Schemas } from '@/services/api/client';
import { EXERCISE_TYPES } from '@/utils/exercise-content';

interface ExerciseTypeSheetProps {
  visible: boolean;
  onClose: () => void;
  onSelect: (type: Schemas['ExerciseType']) => void;
}

export function ExerciseTypeSheet({ visible, onClose, onSelect }: ExerciseTypeSheetProps) {
  const { t } = useTranslation('editor');
  return (
    <Sheet visible={visible} onClose={onClose} title={t('newExercise')}>
      <RowGroup>
        {EXERCISE_TYPES.filter((type) => EXERCISE_FORMS[type]).map((type) => (
          <GroupRow
            key={type}
            leading={<IllustrationTile name={TYPE_ILLUSTRATIONS[type]} size={44} />}
            title={t(`types.${type}.name`)}
            subtitle={t(`types.${type}.description`)}
            onPress={() => {
              onClose();
              onSelect(type);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
