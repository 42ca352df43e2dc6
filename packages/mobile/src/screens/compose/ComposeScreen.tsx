import { EmptyState, Screen } from '@courlis/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { QueryView } from '../../components/QueryView';
import { StackHeader } from '../../components/StackHeader';
import type { MailboxResponse, ThreadDetail } from '../../data/api/generated';
import { type Draft, type DraftContent, listLocalDrafts } from '../../data/compose/draftStore';
import { findQueuedSend } from '../../data/compose/sending';
import { useServerDraftQuery } from '../../data/drafts';
import { useMailboxListQuery } from '../../data/mailboxes';
import { useThreadQuery } from '../../data/threads';
import type { RootScreenProps } from '../../navigation/routes';
import { ComposeForm } from './ComposeForm';
import { buildNewContent, buildResponseFields, type ComposeParams } from './initialContent';

interface ComposeContext {
  params: ComposeParams;
  /** The mailboxes that can send. */
  mailboxes: MailboxResponse[];
  defaultMailbox: MailboxResponse;
  ownAddresses: string[];
}

function createDraft(content: DraftContent): Draft {
  return { id: generateUuid(), content, updatedAt: new Date().toISOString() };
}

function findEditableDraft(predicate: (draft: Draft) => boolean): Draft | undefined {
  return listLocalDrafts().find((draft) => predicate(draft) && !findQueuedSend(draft.id));
}

/** Resumes the unfinished response to the same message, unless the caller supplies the text. */
function getResponseDraft(
  thread: ThreadDetail,
  { params, mailboxes, defaultMailbox, ownAddresses }: ComposeContext,
): Draft {
  const { messageId, mode = 'reply', bodyText } = params;
  const source = thread.messages.find(({ id }) => id === messageId) ?? thread.messages.at(-1);
  const mailbox = mailboxes.find(({ id }) => id === thread.mailboxId) ?? defaultMailbox;
  const unfinishedDraft = findEditableDraft(
    ({ content }) => content.source?.id === source?.id && content.mode === mode,
  );
  if (unfinishedDraft && !bodyText) {
    return unfinishedDraft;
  }
  return createDraft({
    ...buildNewContent(mailbox, params),
    ...(source && buildResponseFields(source, mode, ownAddresses)),
  });
}

function ModalFrame({ children }: { children: ReactNode }): ReactNode {
  return <Screen header={<StackHeader isModal />}>{children}</Screen>;
}

/** Like QueryView, but its loading and error states get a frame, which the form has of its own. */
function FramedQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>): ReactNode {
  const view = <QueryView {...props} />;
  return props.query.data === undefined ? <ModalFrame>{view}</ModalFrame> : view;
}

function ResponseForm({
  threadId,
  context,
}: {
  threadId: string;
  context: ComposeContext;
}): ReactNode {
  return (
    <FramedQueryView query={useThreadQuery(threadId)}>
      {(thread) => (
        <ComposeForm
          mailboxes={context.mailboxes}
          suggestsDraft={context.params.suggestsDraft}
          getInitialDraft={() => getResponseDraft(thread, context)}
        />
      )}
    </FramedQueryView>
  );
}

function ServerDraftForm({
  draftId,
  mailboxes,
}: {
  draftId: string;
  mailboxes: MailboxResponse[];
}): ReactNode {
  return (
    <FramedQueryView query={useServerDraftQuery(draftId)}>
      {(draft) => <ComposeForm mailboxes={mailboxes} getInitialDraft={() => draft} />}
    </FramedQueryView>
  );
}

function RequestedForm(context: ComposeContext): ReactNode {
  const { params, mailboxes, defaultMailbox } = context;
  const [localDraft] = useState(() => findEditableDraft(({ id }) => id === params.draftId));
  if (localDraft) {
    return <ComposeForm mailboxes={mailboxes} getInitialDraft={() => localDraft} />;
  }
  if (params.draftId) {
    return <ServerDraftForm draftId={params.draftId} mailboxes={mailboxes} />;
  }
  if (params.threadId) {
    return <ResponseForm threadId={params.threadId} context={context} />;
  }
  return (
    <ComposeForm
      mailboxes={mailboxes}
      getInitialDraft={() => createDraft(buildNewContent(defaultMailbox, params))}
    />
  );
}

export function ComposeScreen({ navigation, route }: RootScreenProps<'Compose'>): ReactNode {
  const { t } = useTranslation('compose');

  function renderContent(allMailboxes: MailboxResponse[]): ReactNode {
    const mailboxes = allMailboxes.filter(({ isActive }) => isActive);
    const defaultMailbox = mailboxes.find(({ isPrimary }) => isPrimary) ?? mailboxes[0];
    if (!defaultMailbox) {
      return (
        <ModalFrame>
          <EmptyState
            icon={AtSign}
            title={t('noMailbox.title')}
            message={t('noMailbox.message')}
            action={{
              label: t('noMailbox.action'),
              variant: 'primary',
              onPress: () => navigation.navigate('ConnectMailbox'),
            }}
          />
        </ModalFrame>
      );
    }
    return (
      <RequestedForm
        params={route.params ?? {}}
        mailboxes={mailboxes}
        defaultMailbox={defaultMailbox}
        ownAddresses={allMailboxes.map(({ address }) => address)}
      />
    );
  }

  return <FramedQueryView query={useMailboxListQuery()}>{renderContent}</FramedQueryView>;
}
