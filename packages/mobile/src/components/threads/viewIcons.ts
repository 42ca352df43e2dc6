import type { IconSource } from '@courlis/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import Mails from 'lucide-react-native/icons/mails';
import Newspaper from 'lucide-react-native/icons/newspaper';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ThreadView } from '../../data/api/generated';

export const VIEW_ICONS: Record<ThreadView, IconSource> = {
  inbox: Inbox,
  newsletters: Newspaper,
  starred: Star,
  snoozed: AlarmClock,
  sent: Send,
  archive: Archive,
  all: Mails,
  spam: OctagonAlert,
  trash: Trash,
};
