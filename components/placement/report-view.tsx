import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SampleLabel } from '@/components/feedback/sample-label';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';

import { LevelCard } from './level-card';
import { RadarChart } from './radar-chart';

type ReportViewProps = Schemas['AbilityReportDetail'] & {
  /** The view that is captured for sharing. */
  ref: Ref<View>;
};

export function ReportView({ report, previousReport, ref }: ReportViewProps) {
  const { t } = useTranslation(['placement', 'common']);
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const summary = t('report.summary', {
    date: formatDate(report.createdAt),
    score: report.meanScore,
  });
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.report, { backgroundColor: colors.background }]}
    >
      <LevelCard level={report.level} />
      <RadarChart scores={report} previousScores={previousReport} />
      {previousReport && <PreviousReportLegend report={previousReport} />}
      {report.speak === undefined && <Notice icon="mic-off" message={t('report.noMicrophone')} />}
      <SampleLabel />
      <FindingsCard kind="strengths" findings={report.strengths} />
      <FindingsCard kind="weaknesses" findings={report.weaknesses} />
      <Text variant="caption" color="textSecondary" align="center">
        {`${t('common:appName')} · ${summary}`}
      </Text>
    </View>
  );
}

function PreviousReportLegend({ report }: { report: Schemas['AbilityReport'] }) {
  const { t } = useTranslation('placement');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.legend}>
      <Svg width={24} height={4}>
        <Line
          x2={24}
          y1={2}
          y2={2}
          stroke={colors.textSecondary}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
      </Svg>
      <Text variant="caption" color="textSecondary" style={styles.shrink}>
        {t('report.lastTime', { date: formatDate(report.createdAt), level: report.level })}
      </Text>
    </View>
  );
}

const FINDING_STYLES = {
  strengths: { tone: 'success', icon: 'trending-up' },
  weaknesses: { tone: 'warning', icon: 'flag' },
} as const;

interface FindingsCardProps {
  kind: keyof typeof FINDING_STYLES;
  findings: string[];
}

function FindingsCard({ kind, findings }: FindingsCardProps) {
  const { t } = useTranslation('placement');
  const { tone, icon } = FINDING_STYLES[kind];
  return (
    <Card tone={tone} style={styles.findings}>
      <View style={styles.heading}>
        <Icon name={icon} size={18} color={tone} />
        <Text role="heading" variant="rowTitle" color={tone} style={styles.shrink}>
          {t(`report.${kind}`)}
        </Text>
      </View>
      {findings.map((finding, index) => (
        <Text key={index}>{finding}</Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The padding frames the shared image; the margin cancels it on screen.
  report: {
    gap: spacing.md,
    padding: spacing.lg,
    margin: -spacing.lg,
  },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  findings: { gap: spacing.xs, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
