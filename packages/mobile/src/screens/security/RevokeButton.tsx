import { ConfirmDialog, IconButton, type IconSource } from '@courlis/ui';
import { type ReactNode, useState } from 'react';

interface RevokeButtonProps {
  icon: IconSource;
  /** The button's accessibility label and the dialog's title. */
  label: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function RevokeButton({ icon, label, onConfirm, ...dialog }: RevokeButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={icon}
        label={label}
        size="small"
        outlined
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialog}
        visible={isConfirming}
        title={label}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
