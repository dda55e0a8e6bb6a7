import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { OUTLINE_WIDTH, radius, spacing } from '@/constants/theme';
import { useDevice } from '@/contexts/device-context';
import { usePermission } from '@/hooks/use-permission';
import { useTheme } from '@/hooks/use-theme';
import type { CameraHandle, Photo } from '@/services/device/types';
import { showErrorToast } from '@/services/toast';

/** Small print on a book page needs more pixels than a matching tile does. */
const MAX_PHOTO_DIMENSION = 2560;

interface PhotoCaptureProps {
  header: ReactNode;
  onCaptured: (photo: Photo) => void;
}

/** The viewfinder, or the way to allow it. The gallery works in every case. */
export function PhotoCapture({ header, onCaptured }: PhotoCaptureProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { colors } = useTheme();
  const { CameraView, imagePicker } = useDevice();
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const camera = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  function acceptPhoto(request: Promise<Photo | null> | undefined) {
    request?.then((photo) => photo && onCaptured(photo)).catch(showErrorToast);
  }
  const pickPhoto = () =>
    acceptPhoto(imagePicker.pick('gallery', { maxDimension: MAX_PHOTO_DIMENSION }));

  if (permission.status !== 'granted' || cameraState === 'failed') {
    const reason = cameraState === 'failed' ? 'failed' : permission.status;
    const actions = {
      undetermined: { label: t('photo.openCamera'), onPress: () => void permission.request() },
      denied: { label: t('common:actions.openSettings'), onPress: permission.openSettings },
      failed: { label: t('common:actions.retry'), onPress: () => setCameraState('starting') },
    };
    return (
      <Screen
        header={header}
        footer={
          <Button
            variant="secondary"
            icon="images"
            label={t('photo.gallery')}
            onPress={pickPhoto}
          />
        }
      >
        {reason && reason !== 'granted' && (
          <EmptyState
            pose={reason === 'undetermined' ? 'idle' : 'think'}
            title={t(`photo.camera.${reason}.title`)}
            message={t(`photo.camera.${reason}.message`)}
            action={actions[reason]}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <View style={styles.controls}>
          <IconButton
            variant="raised"
            size={52}
            icon="images"
            label={t('photo.gallery')}
            onPress={pickPhoto}
          />
          <IconButton
            variant="primary"
            size={76}
            icon="camera"
            label={t('photo.take')}
            disabled={cameraState !== 'ready'}
            onPress={() => acceptPhoto(camera.current?.takePhoto())}
          />
          <IconButton
            variant="raised"
            size={52}
            icon={isTorchOn ? 'flash' : 'flash-off'}
            label={t(isTorchOn ? 'photo.torchOff' : 'photo.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      }
    >
      <View
        style={[styles.viewfinder, { backgroundColor: colors.ink, borderColor: colors.outline }]}
      >
        {isFocused && (
          <CameraView
            ref={camera}
            torch={isTorchOn}
            onReady={() => setCameraState('ready')}
            onError={() => setCameraState('failed')}
            style={styles.camera}
          />
        )}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('photo.hint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: OUTLINE_WIDTH,
  },
  camera: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
});
