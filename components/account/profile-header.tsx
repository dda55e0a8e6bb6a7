import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useProfile } from '@/contexts/session-context';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';

export function ProfileHeader() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { displayName, email } = useProfile();
  const hasAvatar = !useIsVeryNarrow();
  return (
    <View style={styles.header}>
      {hasAvatar && <Avatar name={displayName} size={60} />}
      <View style={styles.texts}>
        <Text variant="prompt" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {email}
        </Text>
      </View>
      <IconButton
        icon="pencil"
        label={t('name.title')}
        onPress={() => navigation.navigate('ChangeName')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1 },
});
