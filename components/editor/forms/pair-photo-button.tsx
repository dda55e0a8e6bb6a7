import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePhotoActions } from '@/components/editor/use-photo-actions';
import { useActionSheet } from '@/components/ui/action-sheet';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useUploadFile } from '@/hooks/use-upload-file';
import { resolveApiUrl, type Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';

const BUTTON_SIZE = 52;
/** A matching tile is at most half the screen wide. */
const PHOTO_DIMENSION = 800;

interface PairPhotoButtonProps {
  pairNumber: number;
  imageUrl?: string;
  onChange: (file: Schemas['StoredFile'] | undefined) => void;
}

export function PairPhotoButton({ pairNumber, imageUrl, onChange }: PairPhotoButtonProps) {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const showActionSheet = useActionSheet();
  const upload = useUploadFile('image');
  const pickActions = usePhotoActions(
    (photo) => upload.mutate(photo.uri, { onSuccess: onChange, onError: showErrorToast }),
    PHOTO_DIMENSION,
  );
  const removeAction = {
    label: t('photo.remove'),
    isDestructive: true,
    onPress: () => onChange(undefined),
  };
  const label = t(imageUrl ? 'match.changePhoto' : 'match.addPhoto', { number: pairNumber });

  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={upload.isPending}
      disabled={upload.isPending}
      tone="panel"
      edgeHeight={0}
      onPress={() =>
        showActionSheet({
          title: label,
          actions: imageUrl ? [...pickActions, removeAction] : pickActions,
        })
      }
      style={styles.button}
      faceStyle={styles.face}
    >
      {upload.isPending && <ActivityIndicator color={colors.text} />}
      {!upload.isPending &&
        (imageUrl ? (
          <Image source={resolveApiUrl(imageUrl)} contentFit="cover" style={styles.image} alt="" />
        ) : (
          <Icon name="camera-outline" />
        ))}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: BUTTON_SIZE, height: BUTTON_SIZE - 4, borderRadius: radius.badge },
});
