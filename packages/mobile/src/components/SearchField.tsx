import { Column, SCREEN_MARGIN, spacing, TextField, type TextFieldProps } from '@courlis/ui';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** A search field with the screen margin, for the top of a full-width list. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <Column style={styles.container}>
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
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
});
