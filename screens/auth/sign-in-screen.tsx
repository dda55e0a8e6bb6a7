import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useSession } from '@/contexts/session-context';
import { useAuthentication } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import type { ScreenProps } from '@/navigation/types';
import { signInSchema } from '@/services/account-forms';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { expiredEmail } = useSession();
  const { signIn } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const submission = useFormSubmit(form, signIn, {
    invalid_credentials: 'password',
  });

  return (
    <Screen title={t('signIn')} footer={<FormFooter label={t('signIn')} {...submission} />}>
      <ScreenIntro
        pose="idle"
        title={t('welcomeBack')}
        message={t(expiredEmail ? 'sessionExpired' : 'signInMessage')}
      />
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        variant="text"
        label={t('reset.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
