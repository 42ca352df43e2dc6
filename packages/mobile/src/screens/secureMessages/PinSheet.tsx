import { Button, IconButton, Sheet, type SheetProps, Text } from '@courlis/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/CodeField';
import { generatePin, PIN_LENGTH } from '../../data/secureMessages';
import { getServices } from '../../runtime/services';

interface PinFormProps {
  explanation: string;
  confirmLabel: string;
  /** Without one, a random PIN is suggested. */
  initialPin?: string | null;
  loading?: boolean;
  onConfirm: (pin: string) => void;
}

function PinForm({
  explanation,
  confirmLabel,
  initialPin,
  loading,
  onConfirm,
}: PinFormProps): ReactNode {
  const { t } = useTranslation('secureMessages');
  const [pin, setPin] = useState(() => initialPin ?? generatePin());
  const isComplete = pin.length === PIN_LENGTH;
  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {explanation}
      </Text>
      <CodeField
        label={t('pin.label')}
        hint={t('pin.hint')}
        autoComplete="off"
        value={pin}
        onChangeText={setPin}
        trailing={
          <IconButton
            icon={RefreshCw}
            label={t('pin.regenerate')}
            onPress={() => setPin(generatePin())}
          />
        }
      />
      <Button
        icon={Share2}
        label={t('pin.share')}
        disabled={!isComplete}
        onPress={() => getServices().shareText(t('pin.shareText', { pin }))}
      />
      <Button
        variant="tonal"
        label={confirmLabel}
        disabled={!isComplete}
        loading={loading}
        onPress={() => onConfirm(pin)}
      />
    </>
  );
}

export function PinSheet({
  visible,
  title,
  onClose,
  ...form
}: PinFormProps & Pick<SheetProps, 'visible' | 'title' | 'onClose'>): ReactNode {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <PinForm {...form} />
    </Sheet>
  );
}
