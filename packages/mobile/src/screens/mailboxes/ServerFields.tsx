import { Card, Chip, Column, Row, Text } from '@courlis/ui';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { TlsMode } from '../../data/api/generated';
import type { ImapForm, PROTOCOLS } from './useImapForm';

interface ServerFieldsProps {
  control: ImapForm['control'];
  protocol: (typeof PROTOCOLS)[number];
}

export function ServerFields({ control, protocol }: ServerFieldsProps): ReactNode {
  const { t } = useTranslation('mailboxes');
  const { field: tlsField } = useController({ control, name: `${protocol}Tls` });
  const labelValues = { protocol: protocol.toUpperCase() };
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t(`servers.${protocol}`)}
      </Text>
      <Row gap="sm" align="flex-start">
        <Column flex>
          <FormTextField
            control={control}
            name={`${protocol}Host`}
            label={t('servers.host', labelValues)}
            placeholder={`${protocol}.example.com`}
            inputMode="url"
            returnKeyType="done"
          />
        </Column>
        <Column style={styles.port}>
          <FormTextField
            control={control}
            name={`${protocol}Port`}
            label={t('servers.port', labelValues)}
            inputMode="numeric"
            returnKeyType="done"
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name={`${protocol}Username`}
        label={t('servers.username', labelValues)}
        placeholder={t('servers.usernamePlaceholder')}
        inputMode="email"
        returnKeyType="done"
      />
      <Row gap="sm">
        {Object.values(TlsMode).map((tlsMode) => (
          <Chip
            key={tlsMode}
            label={t(`servers.${tlsMode}`)}
            selected={tlsField.value === tlsMode}
            onPress={() => tlsField.onChange(tlsMode)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  port: { width: 88 },
});
