import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { FormField } from '@/components/ui/form-field';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useProfile } from '@/contexts/session-context';
import { useAccount } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import type { ScreenProps } from '@/navigation/types';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@/services/account-forms';

export function ChangeNameScreen({ navigation }: ScreenProps<'ChangeName'>) {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { displayName, role } = useProfile();
  const { changeDisplayName } = useAccount();
  const form = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName },
  });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const submission = useFormSubmit(form, async (values) => {
    await changeDisplayName(values);
    navigation.goBack();
  });

  return (
    <Screen
      title={t('name.title')}
      footer={<FormFooter label={t('common:actions.save')} {...submission} />}
    >
      <View style={styles.preview}>
        <Avatar name={typedName} size={88} />
      </View>
      <FormField
        control={form.control}
        name="displayName"
        label={t('auth:displayName')}
        hint={t(`name.hints.${role}`)}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: spacing.sm },
});
