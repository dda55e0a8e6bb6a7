import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

/** A teacher's way to the assistant, which has no tab for that role. */
export function OpenAssistantButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={t('tabs.assistant')}
      onPress={() => navigation.navigate('TeacherAssistant')}
    />
  );
}
