import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/dialog';
import { useDevice } from '@/contexts/device-context';
import type { Photo } from '@/services/device/types';
import { showErrorToast } from '@/services/toast';

/** Returns the action sheet entries that take a photo or choose one from the gallery. */
export function usePhotoActions(onPhoto: (photo: Photo) => void, maxDimension?: number) {
  const { t } = useTranslation(['editor', 'common']);
  const { imagePicker, permissions } = useDevice();
  const confirm = useConfirm();

  async function pickPhoto(source: 'camera' | 'gallery') {
    if (source === 'camera' && (await permissions.request('camera')) !== 'granted') {
      const opensSettings = await confirm({
        title: t('photo.cameraNeeded'),
        message: t('photo.cameraNeededMessage'),
        confirmLabel: t('common:actions.openSettings'),
      });
      if (opensSettings) await permissions.openSettings();
      return;
    }
    const photo = await imagePicker.pick(source, { maxDimension });
    if (photo) onPhoto(photo);
  }

  return (['camera', 'gallery'] as const).map((source) => ({
    label: t(`photo.${source}`),
    onPress: () => void pickPhoto(source).catch(showErrorToast),
  }));
}
