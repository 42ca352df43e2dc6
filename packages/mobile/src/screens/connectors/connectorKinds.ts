import type { IconSource } from '@courlis/ui';
import BookUser from 'lucide-react-native/icons/book-user';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IntegrationKind } from '../../data/api/generated';

interface Connector {
  name: string;
  icon: IconSource;
  /** A CRM takes an API key and syncs; the others take a user name and act on request. */
  isCrm: boolean;
}

export const CONNECTORS: Record<IntegrationKind, Connector> = {
  crm_a: { name: 'Twenty', icon: UsersRound, isCrm: true },
  crm_b: { name: 'EspoCRM', icon: BookUser, isCrm: true },
  notes: { name: 'Nextcloud Notes', icon: NotebookPen, isCrm: false },
  drive: { name: 'WebDAV', icon: HardDrive, isCrm: false },
};
