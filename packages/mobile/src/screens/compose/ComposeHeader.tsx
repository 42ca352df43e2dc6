import {
  ActionSheet,
  Button,
  ConfirmDialog,
  IconButton,
  type SheetAction,
  spacing,
} from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../components/StackHeader';
import type { MailboxResponse } from '../../data/api/generated';
import { useHasFeature } from '../../data/billing';
import { parseRecipients, removeDuplicates } from '../../data/compose/addresses';
import type { Draft, DraftContent } from '../../data/compose/draftStore';
import { discardDraft } from '../../data/drafts';
import { showUpgradePrompt } from '../../data/upgradePrompt';
import { DiscardDraftDialog } from '../drafts/DiscardDraftDialog';
import { findSendWarning, type SendWarning } from './sendChecks';
import { SendLaterSheet } from './SendLaterSheet';
import { useSendDraft } from './useSendDraft';

interface ComposeHeaderProps {
  mailboxes: MailboxResponse[];
  finishDraft: () => Draft;
}

export function ComposeHeader({ mailboxes, finishDraft }: ComposeHeaderProps): ReactNode {
  const { t } = useTranslation(['compose', 'common']);
  const navigation = useNavigation();
  const sendDraft = useSendDraft();
  const hasActivePlan = useHasFeature('write');
  const { control, getValues, setValue, handleSubmit } = useFormContext<DraftContent>();
  const [mailboxId, signature] = useWatch({ control, name: ['mailboxId', 'signature'] });
  const [overlay, setOverlay] = useState<'menu' | 'sendLater' | 'discard'>();
  const [unconfirmedSend, setUnconfirmedSend] = useState<{
    warning: SendWarning;
    sendAt: Date | null;
  }>();
  const closeOverlay = (): void => setOverlay(undefined);

  function commitTypedRecipients(): void {
    for (const name of ['to', 'cc', 'bcc'] as const) {
      const typedRecipients = parseRecipients(getValues(`recipientText.${name}`));
      setValue(name, removeDuplicates([...getValues(name), ...typedRecipients]));
      setValue(`recipientText.${name}`, '');
    }
  }

  function requestSend(sendAt: Date | null): void {
    if (!hasActivePlan) {
      showUpgradePrompt('expired');
      return;
    }
    commitTypedRecipients();
    void handleSubmit((content) => {
      const warning = findSendWarning(content);
      return warning ? setUnconfirmedSend({ warning, sendAt }) : sendDraft(finishDraft(), sendAt);
    })();
  }

  const actions: SheetAction[] = [
    { icon: Clock, label: t('sendLater.title'), onPress: () => setOverlay('sendLater') },
  ];
  const mailboxSignature = mailboxes.find(({ id }) => id === mailboxId)?.signature;
  if (mailboxSignature && !signature) {
    actions.push({
      icon: SignatureIcon,
      label: t('signature.add'),
      onPress: () => setValue('signature', mailboxSignature),
    });
  }
  actions.push({
    icon: Trash,
    label: t('drafts.discard'),
    destructive: true,
    onPress: () => setOverlay('discard'),
  });

  return (
    <StackHeader isModal title={t(`titles.${getValues('mode')}`)}>
      <IconButton
        icon={Ellipsis}
        label={t('common:moreActions')}
        onPress={() => setOverlay('menu')}
      />
      <Button
        variant="primary"
        size="small"
        label={t('send.action')}
        trailingIcon={SendHorizontal}
        onPress={() => requestSend(null)}
        style={styles.sendButton}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={t('menuTitle')}
        actions={actions}
        onClose={closeOverlay}
      />
      <SendLaterSheet
        visible={overlay === 'sendLater'}
        onSelect={requestSend}
        onClose={closeOverlay}
      />
      <DiscardDraftDialog
        visible={overlay === 'discard'}
        onConfirm={() => {
          discardDraft(finishDraft());
          navigation.goBack();
        }}
        onClose={closeOverlay}
      />
      {unconfirmedSend && (
        <ConfirmDialog
          visible
          destructive={false}
          title={t(`warnings.${unconfirmedSend.warning}.title`)}
          message={t(`warnings.${unconfirmedSend.warning}.message`)}
          confirmLabel={t('warnings.confirm')}
          cancelLabel={t('warnings.cancel')}
          onConfirm={() => sendDraft(finishDraft(), unconfirmedSend.sendAt)}
          onClose={() => setUnconfirmedSend(undefined)}
        />
      )}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  sendButton: { marginRight: spacing.sm },
});
