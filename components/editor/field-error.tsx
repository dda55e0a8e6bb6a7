import { Text } from '@/components/ui/text';

/** The error of a control that is not a text field. */
export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
