import type { IconSource } from '@courlis/ui';
import { useNavigation } from '@react-navigation/native';
import Forward from 'lucide-react-native/icons/forward';
import Reply from 'lucide-react-native/icons/reply';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import { useTranslation } from 'react-i18next';
import type { ThreadMessage } from '../../data/api/generated';

const MODE_ICONS = { reply: Reply, replyAll: ReplyAll, forward: Forward };

interface ReplyAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
}

interface ReplyActions {
  reply: ReplyAction;
  /** Absent when it would reach the same people as `reply`. */
  replyAll?: ReplyAction;
  forward: ReplyAction;
}

export function useReplyActions(message: ThreadMessage): ReplyActions {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();

  function buildAction(mode: keyof ReplyActions): ReplyAction {
    return {
      label: t(mode),
      icon: MODE_ICONS[mode],
      onPress: () =>
        navigation.navigate('Compose', { threadId: message.threadId, messageId: message.id, mode }),
    };
  }

  return {
    reply: buildAction('reply'),
    replyAll: message.to.length + message.cc.length > 1 ? buildAction('replyAll') : undefined,
    forward: buildAction('forward'),
  };
}
