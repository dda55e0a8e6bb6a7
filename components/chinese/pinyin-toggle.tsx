import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { usePreferences } from '@/hooks/use-preferences';
import { useTheme } from '@/hooks/use-theme';
import { updatePreferences } from '@/services/preferences';
import { showErrorToast } from '@/services/toast';

/** Shows or hides pinyin everywhere, and remembers the choice on this device. */
export function PinyinToggle() {
  const { t } = useTranslation('words');
  const { colors } = useTheme();
  const { isPinyinShown } = usePreferences();
  return (
    <IconButton
      role="switch"
      aria-checked={isPinyinShown}
      label={t('showPinyin')}
      variant={isPinyinShown ? 'panel' : 'plain'}
      onPress={() => updatePreferences({ isPinyinShown: !isPinyinShown }).catch(showErrorToast)}
    >
      <Text
        variant="button"
        color={isPinyinShown ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
      >
        拼
      </Text>
      {!isPinyinShown && (
        <View style={[styles.offBar, { backgroundColor: colors.textSecondary }]} />
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  offBar: { position: 'absolute', width: 40, height: 2, transform: [{ rotate: '-45deg' }] },
});
