import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';

import { useFindingText } from './use-finding-text';

const MAX_SHOWN = 5;

interface FindingListProps {
  label: string;
  findings: Schemas['ClassFinding'][];
  /** The students who handed work in. */
  studentCount: number;
}

export function FindingList({ label, findings, studentCount }: FindingListProps) {
  const { t } = useTranslation('insights');
  const getFindingText = useFindingText();
  if (findings.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <Card style={styles.card}>
        {findings.slice(0, MAX_SHOWN).map((finding) => {
          const { title, detail } = getFindingText(finding);
          return (
            <View key={title} style={styles.finding}>
              <View style={styles.line}>
                <View style={styles.texts}>
                  <Text variant="rowTitle">{title}</Text>
                  {!!detail && <Text color="textSecondary">{detail}</Text>}
                </View>
                <Text variant="captionStrong">
                  {t('share', { part: finding.studentCount, total: studentCount })}
                </Text>
              </View>
              <ProgressBar
                variant="thin"
                color="dangerFill"
                value={finding.studentCount / studentCount}
                label={title}
              />
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  finding: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
