import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, NewPasswordField } from '@/components/auth/credential-fields';
import { LanguageRow } from '@/components/auth/language-row';
import { RolePicker } from '@/components/auth/role-picker';
import { FormField } from '@/components/ui/form-field';
import { FormFooter } from '@/components/ui/form-footer';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAuthentication } from '@/hooks/use-account';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { MAX_DISPLAY_NAME_LENGTH, signUpSchema, type SignUpValues } from '@/services/account-forms';
import { updatePreferences } from '@/services/preferences';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { signUp } = useAuthentication();
  const form = useForm<SignUpValues>({
    resolver: zodResolver(signUpSchema),
    defaultValues: { role: 'student', displayName: '', email: '', password: '' },
  });
  const submission = useFormSubmit(form, signUp, {
    email_taken: 'email',
  });

  return (
    <Screen
      title={t('createAccount')}
      footer={<FormFooter label={t('createAccount')} {...submission} />}
    >
      <Text variant="prompt">{t('roleQuestion')}</Text>
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <FormField
        control={form.control}
        name="displayName"
        label={t('displayName')}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => form.setFocus('email')}
      />
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <RowGroup>
        <LanguageRow onChange={(language) => updatePreferences({ language })} />
      </RowGroup>
    </Screen>
  );
}
