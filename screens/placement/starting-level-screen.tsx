import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IllustrationTile, type IllustrationName } from '@/components/ui/illustration';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useProfile } from '@/contexts/session-context';
import { useSetStartingLevel } from '@/hooks/use-placement';
import type { ScreenProps } from '@/navigation/types';
import { showErrorToast, showToast } from '@/services/toast';
import { LEVELS, type Level } from '@/utils/placement';

const ILLUSTRATIONS: Record<Level, IllustrationName> = {
  1: 'seedling',
  2: 'waving-hand',
  3: 'luggage',
  4: 'speech-balloon',
  5: 'newspaper',
  6: 'graduation-cap',
};

export function StartingLevelScreen({ navigation }: ScreenProps<'StartingLevel'>) {
  const { t } = useTranslation(['placement', 'common']);
  const profile = useProfile();
  const [selectedLevel, setSelectedLevel] = useState(profile.level ?? 1);
  const setStartingLevel = useSetStartingLevel();

  function saveLevel() {
    setStartingLevel.mutate(selectedLevel, {
      onSuccess: () => {
        showToast(t('startingLevel.saved', { level: selectedLevel }));
        navigation.goBack();
      },
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Screen
      title={t('startingLevel.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={setStartingLevel.isPending}
          onPress={saveLevel}
        />
      }
    >
      <Text color="textSecondary">{t('startingLevel.message')}</Text>
      <View role="radiogroup" aria-label={t('startingLevel.title')} style={styles.levels}>
        {LEVELS.map((level) => {
          const isSelected = level === selectedLevel;
          return (
            <Row
              key={level}
              role="radio"
              aria-checked={isSelected}
              tone={isSelected ? 'selected' : 'surface'}
              title={t('level', { level })}
              subtitle={t(`startingLevel.descriptions.${level}`)}
              leading={<IllustrationTile name={ILLUSTRATIONS[level]} />}
              trailing={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} />}
              onPress={() => setSelectedLevel(level)}
            />
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { gap: spacing.sm },
});
