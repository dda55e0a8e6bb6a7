import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useAuthentication } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import type { ScreenProps } from '@/navigation/types';
import { resetConfirmationSchema } from '@/services/account-forms';
import { showErrorToast, showToast } from '@/services/toast';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { requestResetCode, resetPassword } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const submission = useFormSubmit(form, (values) => resetPassword({ ...values, email }), {
    invalid_reset_code: 'code',
  });
  const resendCode = () =>
    requestResetCode(email).then(() => showToast(t('reset.resent')), showErrorToast);

  return (
    <Screen
      title={t('reset.title')}
      footer={<FormFooter label={t('reset.submit')} {...submission} />}
    >
      <ScreenIntro
        pose="listen"
        title={t('reset.confirmTitle')}
        message={t('reset.confirmMessage', { email })}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button variant="text" label={t('reset.resend')} onPress={resendCode} />
    </Screen>
  );
}
