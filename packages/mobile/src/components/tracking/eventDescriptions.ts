import type { IconSource } from '@courlis/ui';
import { t } from 'i18next';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import type { TrackingEventResponse } from '../../data/api/generated';

export const EVENT_ICONS = {
  open: Eye,
  click: MousePointerClick,
  attachment_view: FileText,
  automated: Shield,
  privacy_proxy: EyeOff,
  dismissed: UserRound,
};

type EventCategory = keyof typeof EVENT_ICONS;

export function getEventCategory(event: TrackingEventResponse): EventCategory {
  if (event.isDismissed) {
    return 'dismissed';
  }
  return event.classification === 'human' ? event.kind : event.classification;
}

export function isCountedEvent(event: TrackingEventResponse): boolean {
  return getEventCategory(event) === event.kind;
}

export function getEventIcon(event: TrackingEventResponse): IconSource {
  return EVENT_ICONS[getEventCategory(event)];
}

/** "Camille clicked “portfolio”", or "One of 3 recipients opened your email". */
export function describeEvent(event: TrackingEventResponse): string {
  const name =
    event.recipientName?.split(' ')[0] ??
    t('tracking:oneOfRecipients', { total: event.recipientCount });
  return t(`tracking:events.${getEventCategory(event)}`, { name, label: event.label });
}
