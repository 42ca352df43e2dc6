import { IconButton, Row, Text } from '@courlis/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftContent } from '../../data/compose/draftStore';

/** It is outside the editor, so that replacing the body or the sender handles it separately. */
export function Signature(): ReactNode {
  const { t } = useTranslation('compose');
  const { field } = useController<DraftContent, 'signature'>({ name: 'signature' });
  return (
    field.value !== '' && (
      <Row gap="sm">
        <Text variant="bodySmall" color="textTertiary" flex>
          {field.value}
        </Text>
        <IconButton
          icon={X}
          size="small"
          color="textTertiary"
          label={t('signature.remove')}
          onPress={() => field.onChange('')}
        />
      </Row>
    )
  );
}
