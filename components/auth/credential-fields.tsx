import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/components/ui/form-field';

/** A credential field has a default label. */
type CredentialFieldProps<Values extends FieldValues> = Omit<FormFieldProps<Values>, 'label'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: CredentialFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: CredentialFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      label={t('newPassword')}
      hint={t('passwordHint')}
      autoComplete="new-password"
      {...props}
    />
  );
}
