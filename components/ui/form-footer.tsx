import { Button, type ButtonProps } from './button';
import { Notice } from './notice';

interface FormFooterProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submit: () => void;
  isSubmitting: boolean;
  errorMessage?: string;
}

/** The submit button of a form, under any failure that belongs to no field. */
export function FormFooter({
  submit,
  isSubmitting,
  errorMessage,
  ...buttonProps
}: FormFooterProps) {
  return (
    <>
      {!!errorMessage && <Notice tone="danger" icon="alert-circle" message={errorMessage} />}
      <Button {...buttonProps} loading={isSubmitting} onPress={submit} />
    </>
  );
}
