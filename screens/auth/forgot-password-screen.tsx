import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/credential-fields';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useAuthentication } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import type { ScreenProps } from '@/navigation/types';
import { resetRequestSchema } from '@/services/account-forms';

export function ForgotPasswordScreen({ route, navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const { requestResetCode } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestResetCode(email);
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <Screen
      title={t('reset.title')}
      footer={<FormFooter label={t('reset.sendCode')} {...submission} />}
    >
      <ScreenIntro
        pose="think"
        title={t('reset.requestTitle')}
        message={t('reset.requestMessage')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
