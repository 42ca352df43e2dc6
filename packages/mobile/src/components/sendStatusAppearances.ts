import type { IconSource, Tone } from '@courlis/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { OutboxStatus } from '../data/outbox';

export const SEND_STATUS_APPEARANCES: Record<OutboxStatus, { icon: IconSource; tone: Tone }> = {
  queued: { icon: Clock, tone: 'warning' },
  scheduled: { icon: CalendarClock, tone: 'neutral' },
  sending: { icon: SendHorizontal, tone: 'primary' },
  retrying: { icon: RefreshCw, tone: 'warning' },
  failed: { icon: TriangleAlert, tone: 'error' },
  unconfirmed: { icon: TriangleAlert, tone: 'warning' },
  partlyRefused: { icon: TriangleAlert, tone: 'warning' },
};
