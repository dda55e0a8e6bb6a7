import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius } from '@/constants/theme';
import { useDevice } from '@/contexts/device-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePermission } from '@/hooks/use-permission';
import { useTheme } from '@/hooks/use-theme';
import { showErrorToast } from '@/services/toast';
import { parseJoinLink } from '@/utils/join-code';

/** Asks for the camera when it mounts, and reports the code of a scanned join link. */
export function JoinCodeScanner({ onCode }: { onCode(code: string): void }) {
  const { t } = useTranslation(['homework', 'common']);
  const { colors } = useTheme();
  const { CameraView } = useDevice();
  const { status, request, openSettings } = usePermission('camera');
  const [problem, setProblem] = useState<'notClassCode' | 'cameraFailed'>();
  useAnnouncement(problem && t(`join.${problem}`));

  useEffect(() => {
    request().catch(showErrorToast);
  }, [request]);

  function readQrCode(text: string) {
    const code = parseJoinLink(text);
    if (code) onCode(code);
    else setProblem('notClassCode');
  }

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        pose="think"
        title={t('join.cameraNeeded')}
        message={t('join.cameraNeededMessage')}
        action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
      />
    );
  }
  return (
    <>
      <View style={[styles.frame, { borderColor: colors.outline, backgroundColor: colors.ink }]}>
        {status === 'granted' && (
          <CameraView
            style={styles.camera}
            onQrCode={readQrCode}
            onError={() => setProblem('cameraFailed')}
          />
        )}
      </View>
      <Text color={problem ? 'danger' : 'textSecondary'} align="center">
        {t(`join.${problem ?? 'scanHint'}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radius.control,
  },
  camera: { flex: 1 },
});
