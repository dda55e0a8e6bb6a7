import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionSheet } from '@/components/ui/action-sheet';
import type { PracticeRequest } from '@/hooks/use-practice';
import { SPEAKING_MODES } from '@/utils/exercise-content';

/** Returns a function that opens a practice mode, through its picker if it has one. */
export function useOpenPracticeMode() {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();

  function showSpeakingModes() {
    const modeActions = SPEAKING_MODES.map((speakingMode) => {
      const label = t(`speakingModes.${speakingMode}`);
      const title = t('speakingModes.setTitle', { mode: label });
      return {
        label,
        onPress: () =>
          navigation.navigate('StartPractice', { mode: 'speaking', speakingMode, title }),
      };
    });
    const ownTextAction = {
      label: t('speakingModes.ownText'),
      onPress: () => navigation.navigate('OwnPractice', { mode: 'speaking' }),
    };
    showActionSheet({
      title: t('speakingModes.question'),
      actions: [...modeActions, ownTextAction],
    });
  }

  return (mode: PracticeRequest['mode']) => {
    if (mode === 'speaking') showSpeakingModes();
    else if (mode === 'dialogue') navigation.navigate('DialogueScenarios');
    else navigation.navigate('StartPractice', { mode, title: t(`modes.${mode}.title`) });
  };
}
