import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RetakeNotice } from '@/components/placement/retake-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { usePlacement, useStartPlacement } from '@/hooks/use-placement';
import { useIsOnline } from '@/hooks/use-sync';
import type { ScreenProps } from '@/navigation/types';
import { showErrorToast } from '@/services/toast';

const FACTS = [
  { key: 'length', illustration: 'hourglass-not-done' },
  { key: 'audio', illustration: 'headphone' },
  { key: 'honesty', illustration: 'light-bulb' },
] as const;

export function PlacementScreen({ navigation }: ScreenProps<'Placement'>) {
  const { t } = useTranslation(['placement', 'common']);
  const isOnline = useIsOnline();
  const { openAttempt, report, retakeAt } = usePlacement().data ?? {};
  const startPlacement = useStartPlacement();

  function startAttempt() {
    startPlacement.mutate(undefined, {
      onSuccess: ({ submissionId, state }) => {
        const routeName = state === 'in_progress' ? 'PlacementRunner' : 'AbilityReport';
        navigation.replace(routeName, { submissionId });
      },
      onError: (error) => showErrorToast(error),
    });
  }

  const startLabel = t(openAttempt ? 'common:actions.continue' : 'common:actions.start');
  const footer = (
    <>
      <Button
        label={isOnline ? startLabel : t('common:needsConnection')}
        disabled={!isOnline || retakeAt !== undefined}
        loading={startPlacement.isPending}
        onPress={startAttempt}
      />
      {!report && (
        <Button
          variant="text"
          label={t('intro.pickInstead')}
          onPress={() => navigation.replace('StartingLevel')}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <ScreenIntro pose="idle" title={t('welcome.title')} message={t('intro.message')} />
      {retakeAt && <RetakeNotice retakeAt={retakeAt} />}
      {FACTS.map(({ key, illustration }) => (
        <Card key={key} tone="panel" style={styles.fact}>
          <Illustration name={illustration} size={34} />
          <View style={styles.factTexts}>
            <Text variant="rowTitle">{t(`intro.${key}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`intro.${key}.message`)}
            </Text>
          </View>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factTexts: { flex: 1 },
});
