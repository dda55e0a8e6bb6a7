import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SKILL_ICONS } from '@/components/exercises/skill-badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sparkline } from '@/components/ui/sparkline';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';
import type { Schemas } from '@/services/api/client';

function TrendCard({ trend: { skill, scores } }: { trend: Schemas['SkillTrend'] }) {
  const { t } = useTranslation(['account', 'common']);
  const flexBasis = useIsVeryNarrow() ? '100%' : '40%';
  const skillName = t(`common:skills.${skill}`);
  const latestScore = scores.at(-1);
  const change = (latestScore ?? 0) - (scores.at(-2) ?? latestScore ?? 0);
  const changeColor = change > 0 ? 'success' : 'textSecondary';
  const description =
    scores.length > 0 ? t('trends.description', { scores: scores.join(', ') }) : t('trends.empty');
  return (
    <Card
      tone="panel"
      accessible
      role="img"
      aria-label={`${skillName}. ${description}`}
      style={[styles.card, { flexBasis }]}
    >
      <View style={styles.line}>
        <Icon name={SKILL_ICONS[skill]} size={16} color="link" />
        <Text variant="captionStrong" style={styles.fill}>
          {skillName}
        </Text>
      </View>
      <View style={[styles.line, styles.scoreLine]}>
        {latestScore === undefined ? (
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {t('trends.empty')}
          </Text>
        ) : (
          <Text variant="heading" style={styles.fill}>
            {latestScore}
          </Text>
        )}
        {change !== 0 && (
          <>
            <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={14} color={changeColor} />
            <Text variant="captionStrong" color={changeColor}>
              {Math.abs(change)}
            </Text>
          </>
        )}
      </View>
      <View style={styles.chart}>
        <Sparkline scores={scores} />
      </View>
    </Card>
  );
}

export function SkillTrends({ trends }: { trends: Schemas['SkillTrend'][] }) {
  return (
    <View style={styles.grid}>
      {trends.map((trend) => (
        <TrendCard key={trend.skill} trend={trend} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, gap: 0, padding: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  scoreLine: { minHeight: 30 },
  fill: { flex: 1 },
  chart: { marginTop: 'auto' },
});
