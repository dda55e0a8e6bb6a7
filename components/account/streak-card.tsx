import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { SideMascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';

function WeekDay({ day, isToday }: { day: Schemas['StudyDay']; isToday: boolean }) {
  const { t } = useTranslation('account');
  const { colors, language } = useTheme();
  const isNarrow = useIsNarrow();
  const { formatWeekday, formatLongWeekday } = useFormatters();
  const date = parseISO(day.date);
  return (
    <View
      accessible
      role="img"
      aria-label={t(day.isActive ? 'streak.activeDay' : 'streak.inactiveDay', {
        day: formatLongWeekday(date),
      })}
      style={styles.day}
    >
      <View
        style={[
          styles.marker,
          {
            borderColor: colors.ink,
            backgroundColor: day.isActive ? colors.paper : colors.transparent,
          },
          isToday && !day.isActive && styles.openMarker,
        ]}
      >
        {day.isActive && <Illustration name="fire" size={20} />}
      </View>
      <Text
        variant={isToday ? 'badge' : 'caption'}
        isLocalized
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.dayName}
      >
        {isNarrow ? date.toLocaleDateString(language, { weekday: 'narrow' }) : formatWeekday(date)}
      </Text>
    </View>
  );
}

export function StreakCard({ progress }: { progress: Schemas['StudyProgress'] }) {
  const { t } = useTranslation('account');
  const { streakDays, longestStreakDays, week } = progress;
  const isTodayActive = week.at(-1)?.isActive;

  function getHint() {
    if (isTodayActive) return t('streak.longest', { count: longestStreakDays });
    return t(streakDays > 0 ? 'streak.keepGoing' : 'streak.startHint');
  }

  return (
    <Card tone="primary">
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="heading">
            {streakDays > 0 ? t('streak.days', { count: streakDays }) : t('streak.start')}
          </Text>
          <Text variant="captionStrong">{getHint()}</Text>
        </View>
        <SideMascot pose={isTodayActive ? 'cheer' : 'idle'} size={72} />
      </View>
      <View style={styles.week}>
        {week.map((day, index) => (
          <WeekDay key={day.date} day={day} isToday={index === week.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.xs,
  },
  texts: { flex: 1 },
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  openMarker: { borderStyle: 'dashed' },
  dayName: { fontSize: 12, lineHeight: 17 },
});
