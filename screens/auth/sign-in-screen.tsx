import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CURRENT_PASSWORD_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
} from '@/components/auth/credential-fields';
import { FormIntro } from '@/components/auth/form-intro';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/contexts/session-context';
import { useAuthentication } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { signInSchema } from '@/services/account-forms';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { expiredEmail } = useSession();
  const { signIn } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, signIn, {
    invalid_credentials: 'password',
  });

  return (
    <Screen
      title={t('signIn')}
      footer={
        <>
          {errorMessage && <Notice tone="danger" icon="alert-circle" message={errorMessage} />}
          <Button label={t('signIn')} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormIntro
        pose="idle"
        title={t('welcomeBack')}
        message={t(expiredEmail ? 'sessionExpired' : 'signInMessage')}
      />
      <FormField
        control={form.control}
        name="email"
        label={t('email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('password')}
        {...CURRENT_PASSWORD_INPUT_PROPS}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
