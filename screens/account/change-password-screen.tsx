import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordField, PasswordField } from '@/components/auth/credential-fields';
import { FormFooter } from '@/components/ui/form-footer';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import type { ScreenProps } from '@/navigation/types';
import { passwordChangeSchema } from '@/services/account-forms';
import { showToast } from '@/services/toast';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['account', 'common']);
  const { changePassword } = useAccount();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmit(
    form,
    async (values) => {
      await changePassword(values);
      showToast(t('password.changed'));
      navigation.goBack();
    },
    { wrong_password: 'currentPassword' },
  );

  return (
    <Screen
      title={t('password.title')}
      footer={<FormFooter label={t('common:actions.save')} {...submission} />}
    >
      <Notice pose="idle" message={t('password.otherDevices')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        onNext={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
