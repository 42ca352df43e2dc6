import type { ReactNode } from 'react';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  ) : null;
}
