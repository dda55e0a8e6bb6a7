import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/device-context';
import { useSession } from '@/contexts/session-context';
import { updatePreferences } from '@/services/preferences';
import { planReminders, replaceReminders } from '@/services/reminders';
import { showErrorToast } from '@/services/toast';

import { useFormatters } from './use-formatters';
import { useHomework } from './use-homework';
import { useNow } from './use-now';
import { usePermission } from './use-permission';
import { usePreferences } from './use-preferences';

/** Keeps the scheduled reminders equal to the student's open assignments. Mount it once. */
export function useReminderSchedule(): void {
  const { t } = useTranslation('account');
  const { formatTime } = useFormatters();
  const { notifications } = useDevice();
  const { areRemindersEnabled } = usePreferences();
  const { entries } = useHomework();
  const now = useNow();

  const reminders =
    entries &&
    planReminders(areRemindersEnabled ? entries : [], now).map(
      ({ assignment, leadHours, ...reminder }) => ({
        ...reminder,
        title: assignment.title,
        body: t(leadHours === 24 ? 'reminders.dueTomorrow' : 'reminders.dueSoon', {
          time: formatTime(assignment.dueAt),
        }),
        channelName: t('reminders.title'),
      }),
    );

  const applyReminders = useEffectEvent(() => {
    if (reminders) replaceReminders(notifications, reminders).catch(showErrorToast);
  });
  // The entries change with every answer; the system is called only when the schedule does.
  const scheduleKey = JSON.stringify(reminders);
  useEffect(() => applyReminders(), [scheduleKey]);
}

/** Cancels the reminders while nobody is signed in, so the next user sees none of them. */
export function useReminderCleanup(): void {
  const { notifications } = useDevice();
  const isSignedOut = useSession().session === null;
  useEffect(() => {
    if (isSignedOut) replaceReminders(notifications, []).catch(showErrorToast);
  }, [isSignedOut, notifications]);
}

export function useReminderSetting() {
  const { areRemindersEnabled } = usePreferences();
  const { status, request, openSettings } = usePermission('notifications');
  return {
    isOn: areRemindersEnabled && status === 'granted',
    isBlocked: status === 'denied',
    openSettings,
    async setIsOn(isOn: boolean) {
      await updatePreferences({ areRemindersEnabled: isOn && (await request()) === 'granted' });
    },
  };
}
