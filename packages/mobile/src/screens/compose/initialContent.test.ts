import {
  buildNewContent,
  buildResponseFields,
  type ResponseMode,
  type SourceMessage,
} from './initialContent';

const OWN_ADDRESSES = ['alex@studio.example', 'hello@studio.example'];
const SOURCE: SourceMessage = {
  id: 'message-1',
  threadId: 'thread-1',
  subject: 'Quote',
  from: 'camille@a.example',
  fromName: 'Camille Morel',
  to: ['alex@studio.example', 'paul@a.example'],
  cc: ['hello@studio.example', 'ines@a.example'],
  replyTo: [],
  recipientNames: {},
  sentByUser: false,
  attachments: [],
  presentation: null,
};

function getAddresses(mode: ResponseMode, overrides: Partial<SourceMessage> = {}) {
  const { to = [], cc = [] } = buildResponseFields(
    { ...SOURCE, ...overrides },
    mode,
    OWN_ADDRESSES,
  );
  return { to: to.map(({ address }) => address), cc: cc.map(({ address }) => address) };
}

it('addresses a reply to the sender only', () => {
  expect(getAddresses('reply')).toEqual({ to: ['camille@a.example'], cc: [] });
});

it('drops every own address from a reply to all', () => {
  expect(getAddresses('replyAll').cc).toEqual(['paul@a.example', 'ines@a.example']);
});

it('prefers Reply-To to the sender', () => {
  expect(getAddresses('replyAll', { replyTo: ['paul@a.example'] })).toEqual({
    to: ['paul@a.example'],
    cc: ['ines@a.example'],
  });
});

it('addresses a reply to an own message to its recipients', () => {
  expect(getAddresses('reply', { sentByUser: true }).to).toEqual(['paul@a.example']);
});

it('does not repeat a reply prefix', () => {
  expect(buildResponseFields({ ...SOURCE, subject: 'RE : Devis' }, 'reply', []).subject).toBe(
    'RE : Devis',
  );
});

it('attaches the files of a forwarded message', () => {
  const attachments = [
    { id: 'file-1', name: 'Quote.pdf', contentType: 'application/pdf', size: 1, isInline: true },
  ];

  expect(buildResponseFields({ ...SOURCE, attachments }, 'forward', []).attachments).toMatchObject([
    { id: 'file-1', uri: null },
  ]);
});

it('escapes the initial text', () => {
  const { body } = buildNewContent({ id: 'mailbox-1', signature: '' }, { bodyText: '<b>A & B\nC' });

  expect(body.html).toBe('&lt;b>A &amp; B<br>C');
});
