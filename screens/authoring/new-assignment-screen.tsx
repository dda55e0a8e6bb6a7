import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AiStart } from '@/components/authoring/ai-start';
import { BlankStart } from '@/components/authoring/blank-start';
import { WordListStart } from '@/components/authoring/word-list-start';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { ScreenProps } from '@/navigation/types';

const STARTING_POINTS = ['words', 'ai', 'blank'] as const;

export function NewAssignmentScreen({ route }: ScreenProps<'NewAssignment'>) {
  const { classId, words } = route.params;
  const { t } = useTranslation('authoring');
  const navigation = useNavigation();
  const [startingPoint, setStartingPoint] = useState<(typeof STARTING_POINTS)[number]>('words');

  const props = {
    classId,
    switcher: (
      <SegmentedControl
        options={STARTING_POINTS.map((value) => ({ value, label: t(`${value}.segment`) }))}
        value={startingPoint}
        onChange={setStartingPoint}
      />
    ),
    onCreated: (assignmentId: string) =>
      navigation.dispatch(StackActions.replace('AssignmentBuilder', { assignmentId })),
  };

  if (startingPoint === 'ai') return <AiStart {...props} />;
  if (startingPoint === 'blank') return <BlankStart {...props} />;
  return <WordListStart {...props} words={words} />;
}
