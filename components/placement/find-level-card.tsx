import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

/** Invites a learner without a level to take the assessment or to pick one. */
export function FindLevelCard() {
  const { t } = useTranslation(['placement', 'common']);
  const navigation = useNavigation();
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.texts}>
          <Text variant="label">{t('welcome.label')}</Text>
          <Text role="heading" variant="prompt">
            {t('welcome.title')}
          </Text>
          <Text variant="caption">{t('status.notTaken')}</Text>
        </View>
        <Mascot pose="idle" size={80} />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('common:actions.start')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Placement')}
        />
        <Button
          label={t('welcome.pickLevel')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('StartingLevel')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: spacing.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
