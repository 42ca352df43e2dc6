import { Button, Screen, ScrollContent } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { OfflineBanner } from './OfflineBanner';
import { StackHeader } from './StackHeader';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  saveLabel?: string;
  saveStatus: MutationStatus;
  onSave: () => void;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A modal form that closes once it is saved, and asks before closing with unsaved changes. */
export function FormScreen({
  title,
  isDirty,
  saveLabel,
  saveStatus,
  onSave,
  onSaved,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = saveStatus === 'success';
  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);
  return (
    <Screen
      header={<StackHeader isModal title={title} />}
      footer={
        <Button
          label={saveLabel ?? t('save')}
          variant="primary"
          loading={saveStatus === 'pending'}
          onPress={onSave}
        />
      }
    >
      <OfflineBanner />
      <ScrollContent>{children}</ScrollContent>
      <DiscardChangesGuard enabled={isDirty && !isSaved} />
    </Screen>
  );
}
