/** Conversions between a draft and the API's shapes. */

import type { DraftResponse, MessageCreate } from '../api/generated';
import { generatePin } from '../secureMessages';
import { type Draft, listRecipients } from './draftStore';

export function convertTextToHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

export function buildMessageRequest({ id, content }: Draft): MessageCreate {
  const { body, signature } = content;
  const namedRecipients = listRecipients(content).filter(({ name }) => name);
  return {
    id,
    mailboxId: content.mailboxId,
    to: content.to.map(({ address }) => address),
    cc: content.cc.map(({ address }) => address),
    bcc: content.bcc.map(({ address }) => address),
    recipientNames: Object.fromEntries(namedRecipients.map(({ address, name }) => [address, name])),
    subject: content.subject,
    bodyHtml: signature ? `${body.html}<br><div>${convertTextToHtml(signature)}</div>` : body.html,
    attachments: content.attachments.map((attachment) => ({
      id: attachment.id,
      isLink: attachment.isLink,
    })),
    sourceMessageId: content.source?.id,
    isForward: content.mode === 'forward',
    includesQuote: content.includesQuote,
    tracked: content.tracked,
    scheduleFollowUp: content.scheduleFollowUp,
    followUpDelayDays: content.followUpDelayDays,
    pin: content.pin,
  };
}

/** The server keeps no PIN, so an encrypted draft gets a new one unless `knownPin` is given. */
export function convertServerDraft(draft: DraftResponse, knownPin?: string | null): Draft {
  const sourceMode = draft.isForward ? 'forward' : 'reply';
  return {
    id: draft.id,
    updatedAt: draft.createdAt,
    hasServerCopy: true,
    content: {
      mode: draft.source ? sourceMode : 'new',
      mailboxId: draft.mailboxId,
      to: draft.to,
      cc: draft.cc,
      bcc: draft.bcc,
      recipientText: { to: '', cc: '', bcc: '' },
      subject: draft.subject,
      body: { html: draft.bodyHtml, text: draft.bodyText },
      signature: '',
      attachments: draft.attachments.map((attachment) => ({ ...attachment, uri: null })),
      source: draft.source,
      includesQuote: draft.includesQuote,
      tracked: draft.tracked,
      scheduleFollowUp: draft.scheduleFollowUp,
      followUpDelayDays: draft.followUpDelayDays,
      pin: draft.encrypted ? (knownPin ?? generatePin()) : null,
    },
  };
}
