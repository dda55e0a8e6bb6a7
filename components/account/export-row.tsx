import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { GroupRow } from '@/components/ui/row-group';
import { useAccount } from '@/hooks/use-account';
import { useTheme } from '@/hooks/use-theme';
import { showErrorToast } from '@/services/toast';

export function ExportRow() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { exportData } = useAccount();
  const { mutate, isPending } = useMutation({ mutationFn: exportData, onError: showErrorToast });
  return (
    <GroupRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t(isPending ? 'export.preparing' : 'export.hint')}
      aria-busy={isPending}
      disabled={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon name="share-outline" size={18} color="textSecondary" />
        )
      }
      onPress={() => mutate(t('export.title'))}
    />
  );
}
