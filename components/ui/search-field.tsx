import { useTranslation } from 'react-i18next';

import { FieldButton, TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Defaults to the placeholder. */
  label?: string;
}

export function SearchField({ label, placeholder, ...fieldProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const name = label ?? placeholder ?? t('actions.search');
  return (
    <TextField
      label={name}
      placeholder={placeholder ?? name}
      hidesLabel
      icon="search"
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        fieldProps.value !== '' && (
          <FieldButton
            icon="close-circle"
            label={t('actions.clear')}
            onPress={() => fieldProps.onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
