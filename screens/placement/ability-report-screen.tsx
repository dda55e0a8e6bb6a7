import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { PendingReport } from '@/components/placement/pending-report';
import { ReportView } from '@/components/placement/report-view';
import { RetakeNotice } from '@/components/placement/retake-notice';
import { useOpenPracticeMode } from '@/components/practice/use-open-practice-mode';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useDevice } from '@/contexts/device-context';
import { useAbilityReport, usePlacement } from '@/hooks/use-placement';
import { useSubmissionResult } from '@/hooks/use-submission';
import type { ScreenProps } from '@/navigation/types';
import { showErrorToast } from '@/services/toast';
import { findWeakestSkill } from '@/utils/placement';

const PRACTICE_MODE_BY_SKILL = {
  listen: 'tones',
  speak: 'speaking',
  read: 'vocabulary',
  write: 'writing',
} as const;

export function AbilityReportScreen({ route, navigation }: ScreenProps<'AbilityReport'>) {
  const { t } = useTranslation('placement');
  const { submissionId } = route.params;
  const { viewCapture, sharing } = useDevice();
  const openPracticeMode = useOpenPracticeMode();
  const reportRef = useRef<View>(null);
  const placement = usePlacement().data;
  const submissionResult = useSubmissionResult(submissionId);
  const isMarked = submissionResult.result?.submission?.state === 'marked';
  const reportQuery = useAbilityReport(submissionId, { enabled: isMarked });
  const title = t('report.title');

  if (!reportQuery.data) {
    return (
      <Screen title={title}>
        <PendingReport submissionResult={submissionResult} reportQuery={reportQuery} />
      </Screen>
    );
  }

  async function shareReport() {
    const uri = await viewCapture.capture(reportRef);
    await sharing.shareFile(uri, { mimeType: 'image/png', title });
  }

  const weakestSkill = findWeakestSkill(reportQuery.data.report);
  const isNewest = placement?.report?.submissionId === submissionId;
  return (
    <Screen
      title={title}
      headerEnd={
        <IconButton
          icon="share-outline"
          label={t('report.share')}
          onPress={() => void shareReport().catch(showErrorToast)}
        />
      }
      footer={
        <Button
          label={t(`report.nextStep.${weakestSkill}`)}
          onPress={() => openPracticeMode(PRACTICE_MODE_BY_SKILL[weakestSkill])}
        />
      }
    >
      <ReportView ref={reportRef} {...reportQuery.data} />
      {isNewest && placement.retakeAt && <RetakeNotice retakeAt={placement.retakeAt} />}
      {isNewest && !placement.retakeAt && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('intro.retake')}
          onPress={() => navigation.replace('Placement')}
        />
      )}
    </Screen>
  );
}
