import { ActionSheet, IconButton, showSnackbar } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '../../data/api/generated';
import { useBookingPageQuery, useFetchFreeSlotsMutation } from '../../data/bookingPage';
import { useUserQuery } from '../../data/user';
import type { EditorHandle } from '../compose/editor/RichTextEditor';
import { buildFreeTimesText } from './freeTimes';

export function InsertAvailabilityButton({
  editorRef,
}: {
  editorRef: RefObject<EditorHandle | null>;
}): ReactNode {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const page = useBookingPageQuery().data;
  const timezone = useUserQuery().data?.timezone ?? 'UTC';
  const slotRequest = useFetchFreeSlotsMutation();
  const [isOpen, setIsOpen] = useState(false);

  function insertLink(): void {
    if (page?.enabled) {
      editorRef.current?.insertLink(page.url, t('compose.linkText'));
    } else {
      navigation.navigate('BookingSettings');
    }
  }

  function insertFreeTimes(slots: Slot[]): void {
    if (slots.length > 0) {
      editorRef.current?.insertText(buildFreeTimesText(slots, timezone));
    } else {
      showSnackbar(t('compose.noFreeTimes'));
    }
  }

  return (
    <>
      <IconButton
        icon={CalendarDays}
        label={t('compose.title')}
        disabled={slotRequest.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('compose.title')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: Link,
            label: t('compose.link'),
            description: t(page?.enabled ? 'compose.linkHint' : 'compose.linkDisabled'),
            onPress: insertLink,
          },
          {
            icon: Clock,
            label: t('compose.freeTimes'),
            description: t('compose.freeTimesHint'),
            onPress: () => slotRequest.mutate(undefined, { onSuccess: insertFreeTimes }),
          },
        ]}
      />
    </>
  );
}
