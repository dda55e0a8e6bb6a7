import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
} satisfies TextInputProps;
