import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getToneColors, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';
import { getSeverity, type Severity } from '@/utils/speech-problems';

type Syllable = Schemas['SyllableResult'];

const COLUMNS = ['tone', 'initial', 'final', 'fluency'] as const;
/** Five columns fit 320 points only up to this text scale. */
const MAX_FONT_SCALE = 1.3;

function Cell({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="cell" accessible aria-label={label} style={styles.cell}>
      {children}
    </View>
  );
}

function Value({
  text,
  severity,
  isSmall,
}: {
  text: string;
  severity?: Severity;
  isSmall?: boolean;
}) {
  const { colors } = useTheme();
  const backgroundColor = severity && getToneColors(colors, severity).background;
  return (
    <View style={[styles.value, isSmall && styles.smallValue, { backgroundColor }]}>
      <Text
        variant={isSmall ? 'badge' : 'bodyStrong'}
        color={severity}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={severity === 'danger' && !isSmall && styles.underlined}
      >
        {text}
      </Text>
    </View>
  );
}

function SyllableRow({ syllable }: { syllable: Syllable }) {
  const { t } = useTranslation('speaking');
  const { colors } = useTheme();
  const scores = [
    { column: 'tone', score: syllable.toneScore },
    { column: 'initial', score: syllable.initial ? syllable.initialScore : undefined },
    { column: 'final', score: syllable.finalScore },
  ] as const;
  const pauseKind = syllable.pauseIssue ? (syllable.pauseKind ?? 'hesitation') : undefined;
  const fluency = t(`table.${pauseKind ?? 'smooth'}`);

  return (
    <View role="row" style={[styles.row, styles.bodyRow, { borderColor: colors.divider }]}>
      <View role="rowheader" accessible style={styles.syllable}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.hanzi}>
          {syllable.hanzi}
        </Text>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {syllable.pinyin}
        </Text>
      </View>
      {syllable.skipped ? (
        <View role="cell" style={[styles.cell, styles.spanningCell]}>
          <Value text={t('table.skipped')} severity="danger" isSmall />
        </View>
      ) : (
        <>
          {scores.map(({ column, score }) => (
            <Cell key={column} label={`${t(`table.${column}`)} ${score ?? '–'}`}>
              <Value text={String(score ?? '–')} severity={getSeverity(score ?? 100)} />
            </Cell>
          ))}
          <Cell label={`${t('table.fluency')} ${fluency}`}>
            {pauseKind ? (
              <Value text={fluency} severity="warning" isSmall />
            ) : (
              <Icon name="checkmark" size={18} color="success" />
            )}
          </Cell>
        </>
      )}
    </View>
  );
}

export function SyllableTable({ syllables }: { syllables: Syllable[] }) {
  const { t } = useTranslation('speaking');
  return (
    <View role="table" aria-label={t('table.label')}>
      <View role="row" style={styles.row}>
        <View role="columnheader" aria-label={t('table.syllable')} style={styles.syllable} />
        {COLUMNS.map((column) => (
          <View key={column} role="columnheader" style={styles.cell}>
            <Text
              variant="captionStrong"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.heading}
            >
              {t(`table.${column}`)}
            </Text>
          </View>
        ))}
      </View>
      {syllables.map((syllable, index) => (
        <SyllableRow key={index} syllable={syllable} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  bodyRow: { minHeight: 35, borderTopWidth: 1 },
  syllable: {
    width: 74,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
  },
  hanzi: { fontSize: 17, lineHeight: 24 },
  heading: { maxWidth: '100%', fontSize: 12, paddingBottom: 2 },
  cell: { flex: 1, alignItems: 'center' },
  spanningCell: { flex: COLUMNS.length },
  value: {
    minWidth: 36,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  smallValue: { paddingVertical: spacing.xs },
  underlined: { textDecorationLine: 'underline' },
});
