import { ListRow, ToggleRow } from '@courlis/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftContent } from '../../data/compose/draftStore';
import { PinSheet } from '../secureMessages/PinSheet';

export function EncryptionRow(): ReactNode {
  const { t } = useTranslation('secureMessages');
  const { field } = useController<DraftContent, 'pin'>({ name: 'pin' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ToggleRow
        icon={Lock}
        label={t('toggle')}
        value={field.value !== null}
        onChange={(isOn) => (isOn ? setIsSheetOpen(true) : field.onChange(null))}
      />
      {field.value !== null && (
        <ListRow
          icon={KeyRound}
          label={t('pin.row')}
          detail={field.value}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <PinSheet
        visible={isSheetOpen}
        title={t('toggle')}
        explanation={t('pin.explanation')}
        confirmLabel={t('pin.confirm')}
        initialPin={field.value}
        onConfirm={(pin) => {
          field.onChange(pin);
          setIsSheetOpen(false);
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
