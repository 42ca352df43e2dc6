import { Button, Column, ListGroup, ListRow, Row, Text } from '@courlis/ui';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import type { PostalAddress } from '../../data/api/generated';
import type { LetterFormValues } from './letterForm';

const POSTCODE_LENGTH = 5;

export function AddressFields({ name }: { name: 'recipientAddress' | 'senderAddress' }): ReactNode {
  const { t } = useTranslation(['letters', 'common']);
  const { control, getValues } = useFormContext<LetterFormValues>();
  const address = getValues(name);
  const [isCollapsed, setIsCollapsed] = useState(name === 'senderAddress' && address.street !== '');
  const [hasExtraLines, setHasExtraLines] = useState(Boolean(address.building || address.locality));

  function renderField(field: keyof PostalAddress, props?: TextInputProps): ReactNode {
    return (
      <FormTextField
        control={control}
        name={`${name}.${field}`}
        label={t(`address.${field}`)}
        testID={`${name}.${field}`}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        {...props}
      />
    );
  }

  const fields = (
    <>
      {renderField('name')}
      {renderField('company')}
      {renderField('street')}
      {hasExtraLines && renderField('building')}
      {hasExtraLines && renderField('locality')}
      <Row gap="md" align="flex-start">
        <Column style={styles.postcode}>
          {renderField('postcode', { inputMode: 'numeric', maxLength: POSTCODE_LENGTH })}
        </Column>
        <Column flex>{renderField('city')}</Column>
      </Row>
      {!hasExtraLines && (
        <Button
          label={t('form.addAddressLines')}
          icon={Plus}
          variant="text"
          size="small"
          onPress={() => setHasExtraLines(true)}
          style={styles.addButton}
        />
      )}
    </>
  );
  const summary = (
    <ListGroup>
      <ListRow
        label={address.company || address.name}
        description={`${address.street}, ${address.postcode} ${address.city}`}
        detail={t('common:edit')}
        onPress={() => setIsCollapsed(false)}
      />
    </ListGroup>
  );

  return (
    <Column gap="md">
      <Text role="heading" variant="heading">
        {t(name)}
      </Text>
      {isCollapsed ? summary : fields}
    </Column>
  );
}

const styles = StyleSheet.create({
  postcode: { width: 112 },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
