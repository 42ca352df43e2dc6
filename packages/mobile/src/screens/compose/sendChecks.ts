/** What is checked on the phone, so that a message queued offline is not refused later. */

import { isValidAddress } from '../../data/compose/addresses';
import {
  type DraftContent,
  listRecipients,
  type RecipientFieldName,
} from '../../data/compose/draftStore';

export const MAX_RECIPIENT_COUNT = 100;
export const MAX_ATTACHMENT_MEGABYTES = 25;

const ATTACHMENT_MENTION_PATTERN =
  /\b(attach(ed|ing|ments?)|enclosed|ci[-\s]jointe?s?|(pi[eè]ces?|fichiers?|documents?)\sjointe?s?|je\s(vous\s|te\s)?joins|PJ)\b/i;

export function findRecipientError(
  content: DraftContent,
  fieldName: RecipientFieldName,
): 'invalid' | 'required' | 'tooMany' | undefined {
  const recipientCount = listRecipients(content).length;
  if (content[fieldName].some(({ address }) => !isValidAddress(address))) {
    return 'invalid';
  }
  if (fieldName === 'to' && recipientCount === 0) {
    return 'required';
  }
  return fieldName === 'to' && recipientCount > MAX_RECIPIENT_COUNT ? 'tooMany' : undefined;
}

export function exceedsAttachmentLimit(files: { size: number }[]): boolean {
  return (
    files.reduce((total, { size }) => total + size, 0) > MAX_ATTACHMENT_MEGABYTES * 1024 * 1024
  );
}

export type SendWarning = 'missingAttachment' | 'missingSubject';

export function findSendWarning({
  attachments,
  body,
  subject,
}: DraftContent): SendWarning | undefined {
  if (attachments.length === 0 && ATTACHMENT_MENTION_PATTERN.test(body.text)) {
    return 'missingAttachment';
  }
  return subject.trim() ? undefined : 'missingSubject';
}
