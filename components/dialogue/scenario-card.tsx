import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IllustrationTile, isIllustrationName } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-display';
import type { Schemas } from '@/services/api/client';

const MIN_ROLE_WIDTH = 100;

function Role({ label, name }: { label: string; name: string }) {
  const flexBasis = MIN_ROLE_WIDTH * useFontScale();
  return (
    <View accessible style={[styles.role, { flexBasis }]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{name}</Text>
    </View>
  );
}

interface ScenarioCardProps {
  scenario: string;
  setup: Schemas['DialogueSetup'];
}

export function ScenarioCard({ scenario, setup }: ScenarioCardProps) {
  const { t } = useTranslation('marking');
  const { picture = '' } = setup;
  return (
    <Card tone="panel" style={styles.card}>
      <View style={styles.scenario}>
        <IllustrationTile
          name={isIllustrationName(picture) ? picture : 'speech-balloon'}
          tone="warning"
        />
        <Text variant="rowTitle" style={styles.fill}>
          {scenario}
        </Text>
      </View>
      <View style={styles.row}>
        <Role label={t('dialogue.studentRole')} name={setup.studentRole} />
        <Role label={t('dialogue.partnerRole')} name={setup.partnerRole} />
      </View>
      <View accessible>
        <View style={styles.goalLabel}>
          <Icon name="flag" size={14} color="link" />
          <Text variant="label" color="link">
            {t('dialogue.goal')}
          </Text>
        </View>
        <Text>{setup.goal}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  scenario: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  role: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  goalLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
