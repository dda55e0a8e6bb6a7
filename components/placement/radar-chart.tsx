import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-display';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
import type { Skill, SkillScores } from '@/utils/placement';

interface RadarChartProps {
  scores: SkillScores;
  /** Drawn as a dashed outline, with the change beside each score. */
  previousScores?: SkillScores;
}

/** The drawing's origin is its centre, and a score is a distance from it. */
const VIEW_BOX = '-104 -104 208 208';
const GRID_SCORES = [100, 66.7, 33.3];
/** The drawing's width in side labels. It shrinks as the text grows. */
const DRAWING_FLEX = 2.2;

/** The layout mirrors the side labels in a right-to-left language, so the drawing does too. */
function formatPoints({ listen, speak = 0, read, write }: SkillScores, isRtl: boolean): string {
  const direction = isRtl ? -1 : 1;
  return `0,${-listen} ${speak * direction},0 0,${read} ${-write * direction},0`;
}

export function RadarChart({ scores, previousScores }: RadarChartProps) {
  const { t } = useTranslation('placement');
  const { colors, isRtl } = useTheme();
  const fontScale = useFontScale();
  const renderLabel = (skill: Skill) => (
    <AxisLabel skill={skill} score={scores[skill]} previousScore={previousScores?.[skill]} />
  );
  return (
    <View role="group" aria-label={t('report.chart')} style={styles.chart}>
      {renderLabel('listen')}
      <View style={styles.middle}>
        {renderLabel('write')}
        <View aria-hidden style={[styles.drawing, { flex: DRAWING_FLEX / fontScale }]}>
          <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            {GRID_SCORES.map((score) => (
              <Polygon
                key={score}
                points={`0,${-score} ${score},0 0,${score} ${-score},0`}
                fill={colors.panel}
                stroke={colors.gridLine}
                strokeWidth={1.3}
              />
            ))}
            <Line x1={-100} x2={100} y1={0} y2={0} stroke={colors.gridLine} />
            <Line x1={0} x2={0} y1={-100} y2={100} stroke={colors.gridLine} />
            <Polygon
              points={formatPoints(scores, isRtl)}
              fill={colors.primary}
              fillOpacity={0.6}
              stroke={colors.text}
              strokeWidth={2.6}
              strokeLinejoin="round"
            />
            {previousScores && (
              <Polygon
                points={formatPoints(previousScores, isRtl)}
                fill="none"
                stroke={colors.textSecondary}
                strokeWidth={2}
                strokeDasharray="5 4"
                strokeLinejoin="round"
              />
            )}
          </Svg>
        </View>
        {renderLabel('speak')}
      </View>
      {renderLabel('read')}
    </View>
  );
}

interface AxisLabelProps {
  skill: Skill;
  score?: number;
  previousScore?: number;
}

function AxisLabel({ skill, score, previousScore }: AxisLabelProps) {
  const { t } = useTranslation(['placement', 'common']);
  const { formatNumber } = useFormatters();
  const isSide = skill === 'speak' || skill === 'write';
  const change = score === undefined || previousScore === undefined ? 0 : score - previousScore;
  return (
    <View accessible style={isSide ? styles.sideLabel : styles.endLabel}>
      <Text variant="captionStrong" align="center">
        {t(`common:skills.${skill}`)}
      </Text>
      {score === undefined ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('report.notAssessed')}
        </Text>
      ) : (
        <Text variant="button">{formatNumber(score)}</Text>
      )}
      {change !== 0 && (
        <Text variant="badge" color={change > 0 ? 'success' : 'danger'}>
          {`${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: 2 },
  middle: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: 400 },
  drawing: { aspectRatio: 1 },
  sideLabel: { flex: 1, alignItems: 'center' },
  endLabel: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
