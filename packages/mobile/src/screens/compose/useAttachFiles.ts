import { showSnackbar } from '@courlis/ui';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import type { DraftAttachment, DraftContent } from '../../data/compose/draftStore';
import { deleteLocalFile, ensureUploaded } from '../../data/compose/uploads';
import { getServices } from '../../runtime/services';
import { exceedsAttachmentLimit, MAX_ATTACHMENT_MEGABYTES } from './sendChecks';

interface AttachFiles {
  addAttachment: (attachment: DraftAttachment) => void;
  pickAttachments: () => Promise<void>;
}

export function useAttachFiles(): AttachFiles {
  const { t } = useTranslation('compose');
  const { getValues, setValue } = useFormContext<DraftContent>();

  function addAttachment(attachment: DraftAttachment): void {
    const attachments = [...getValues('attachments'), attachment];
    if (exceedsAttachmentLimit(attachments)) {
      deleteLocalFile(attachment);
      showSnackbar(
        t('attachments.tooLarge', { name: attachment.name, limit: MAX_ATTACHMENT_MEGABYTES }),
      );
      return;
    }
    setValue('attachments', attachments);
    // Sending repeats an upload that fails here, and reports a refusal.
    ensureUploaded(attachment).catch(() => undefined);
  }

  async function pickAttachments(): Promise<void> {
    try {
      const files = await getServices().files.pickFiles({ multiple: true });
      files.forEach((file) => addAttachment({ ...file, id: generateUuid(), isLink: false }));
    } catch {
      showSnackbar(t('attachments.unreadable'));
    }
  }

  return { addAttachment, pickAttachments };
}
