import { TextField, type TextFieldProps } from '@courlis/ui';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      maxLength={200}
      returnKeyType="search"
      {...props}
    />
  );
}
