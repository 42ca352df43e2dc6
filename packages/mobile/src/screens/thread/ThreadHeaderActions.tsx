import type { SheetAction } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadToolbar } from '../../components/threads/ThreadToolbar';
import type { ThreadDetail } from '../../data/api/generated';
import { useSaveNoteAction } from '../connectors/connectorActions';
import { useLetterAction } from '../letters/useLetterAction';

export function ThreadHeaderActions({ thread }: { thread: ThreadDetail }): ReactNode {
  const { t } = useTranslation(['thread', 'inbox', 'chat', 'pipeline']);
  const navigation = useNavigation();
  const [correspondent] = thread.participants;
  const letterAction = useLetterAction(thread);
  const noteAction = useSaveNoteAction({ threadId: thread.id });
  const menuActions: (SheetAction | undefined)[] = [
    {
      label: t('pipeline:addToPipeline'),
      icon: SquareKanban,
      onPress: () =>
        navigation.navigate('NewDeal', {
          title: thread.subject,
          contact: thread.contact,
          threadId: thread.id,
        }),
    },
    letterAction,
    noteAction,
    {
      label: t('chat:askAboutThread'),
      icon: Sparkles,
      onPress: () => navigation.navigate('Chat', { threadId: thread.id }),
    },
    correspondent && {
      label: t('searchCorrespondent', { name: correspondent.name || correspondent.address }),
      icon: Search,
      onPress: () => navigation.navigate('Search', { query: correspondent.address }),
    },
  ];
  return (
    <ThreadToolbar
      threads={[thread]}
      menuTitle={thread.subject || t('inbox:noSubject')}
      extraActions={menuActions.filter((action) => !!action)}
      onFinish={() => navigation.goBack()}
    />
  );
}
