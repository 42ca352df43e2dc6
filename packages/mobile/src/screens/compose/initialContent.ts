/** What Compose starts with for a new message, a reply or a forward. */

import type { MailboxResponse, Participant, ThreadMessage } from '../../data/api/generated';
import { parseRecipients, removeDuplicates } from '../../data/compose/addresses';
import { convertTextToHtml } from '../../data/compose/draftConversion';
import type { ComposeMode, DraftContent } from '../../data/compose/draftStore';

export type ResponseMode = Exclude<ComposeMode, 'new'>;

export interface ComposeParams {
  draftId?: string;
  threadId?: string;
  /** Defaults to the thread's last message. */
  messageId?: string;
  mode?: ResponseMode;
  /** Addresses separated by commas, each with an optional display name. */
  to?: string;
  cc?: string;
  bcc?: string;
  subject?: string;
  bodyText?: string;
  /** Opens a response with an AI draft. */
  suggestsDraft?: boolean;
}

export type SourceMessage = Pick<
  ThreadMessage,
  | 'id'
  | 'threadId'
  | 'subject'
  | 'from'
  | 'fromName'
  | 'to'
  | 'cc'
  | 'replyTo'
  | 'recipientNames'
  | 'sentByUser'
  | 'attachments'
  | 'presentation'
>;

export function buildNewContent(
  mailbox: Pick<MailboxResponse, 'id' | 'signature'>,
  { to = '', cc = '', bcc = '', subject = '', bodyText = '' }: ComposeParams,
): DraftContent {
  return {
    mode: 'new',
    mailboxId: mailbox.id,
    to: removeDuplicates(parseRecipients(to)),
    cc: removeDuplicates(parseRecipients(cc)),
    bcc: removeDuplicates(parseRecipients(bcc)),
    recipientText: { to: '', cc: '', bcc: '' },
    subject,
    body: { html: convertTextToHtml(bodyText), text: bodyText },
    signature: mailbox.signature,
    attachments: [],
    source: null,
    includesQuote: true,
    tracked: true,
    scheduleFollowUp: false,
    pin: null,
  };
}

function buildReplyRecipients(
  source: SourceMessage,
  mode: ResponseMode,
  ownAddresses: string[],
): Pick<DraftContent, 'to' | 'cc'> {
  const names = { ...source.recipientNames, [source.from]: source.fromName };
  const convertAddresses = (addresses: string[]): Participant[] =>
    removeDuplicates(addresses.map((address) => ({ name: names[address] ?? '', address })));
  const isOther = (address: string): boolean => !ownAddresses.includes(address);

  const authors = source.replyTo.length > 0 ? source.replyTo : [source.from];
  const direct = source.sentByUser ? source.to : authors;
  // A note to oneself is answered to oneself.
  const to = direct.some(isOther) ? direct.filter(isOther) : direct;
  const copied = mode === 'replyAll' ? [...source.to, ...source.cc] : [];
  return {
    to: convertAddresses(to),
    cc: convertAddresses(copied.filter((address) => isOther(address) && !to.includes(address))),
  };
}

/** Returns the fields in which a reply or a forward differs from a new message. */
export function buildResponseFields(
  source: SourceMessage,
  mode: ResponseMode,
  ownAddresses: string[],
): Partial<DraftContent> {
  const { id, threadId, subject } = source;
  if (mode === 'forward') {
    return {
      mode,
      source: { id, threadId },
      subject: /^(fwd?|tr)\s*:/i.test(subject) ? subject : `Fwd: ${subject}`,
      // The server adds the images that the quoted body shows.
      attachments: source.attachments
        .filter((attachment) => !source.presentation?.inlineImageIds.includes(attachment.id))
        .map((attachment) => ({ ...attachment, isLink: false, uri: null })),
    };
  }
  return {
    mode,
    source: { id, threadId },
    subject: /^re\s*:/i.test(subject) ? subject : `Re: ${subject}`,
    ...buildReplyRecipients(source, mode, ownAddresses),
  };
}
