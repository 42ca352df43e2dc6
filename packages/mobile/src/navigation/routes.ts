import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  AssistantTokenResponse,
  AvailabilityPeriod,
  ContactResponse,
  ContactSummary,
  DealResponse,
  EventResponse,
  FollowUpResponse,
  IntegrationKind,
  ReceptionistResponse,
  TransferRule,
  ProposalResponse,
} from '../data/api/generated';
import type { LetterDocument } from '../data/letters';
import type { OAuthLinkParams } from '../data/oauth';
import type { AttachmentReference } from '../data/threadMessages';
import type { InboxScope } from '../data/threads';
import type { ComposeParams } from '../screens/compose/initialContent';
import type { LetterFormParams } from '../screens/letters/letterForm';
import type { TodaySection } from '../screens/today/TodayScreen';

export type TabParamList = {
  Inbox: InboxScope | undefined;
  Today: { section: TodaySection } | undefined;
  Pipeline: { section: 'deals' | 'contacts' | 'insights' } | undefined;
  Calendar: { view?: 'day' | 'week'; date?: string } | undefined;
  More: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
  EditFollowUp: { followUp: FollowUpResponse };
  SellingSettings: undefined;
  Chat: { conversationId?: string; threadId?: string } | undefined;
  EditProposal: { proposal: ProposalResponse };
  Integrations: undefined;
  NewAssistantToken: undefined;
  EditAssistantToken: { token: AssistantTokenResponse };
  AiActivity: undefined;
  VideoRoom: { url: string; title: string };
  Deal: { dealId: string };
  NewDeal: { title?: string; contact?: ContactSummary | null; threadId?: string } | undefined;
  EditDeal: { deal: DealResponse };
  Contact: { contactId: string };
  NewContact: undefined;
  EditContact: { contact: ContactResponse };
  ContactImport: undefined;
  Event: { eventId: string };
  NewEvent: { date?: string; contact?: ContactSummary };
  EditEvent: { event: EventResponse };
  CalendarConnections: undefined;
  CalendarOAuth: OAuthLinkParams | undefined;
  CaldavConnection: { serverUrl: string; username: string };
  BookingSettings: undefined;
  BookingAddress: { slug: string; url: string };
  WeeklyHours: { weeklyHours: AvailabilityPeriod[] };
  ConnectMailbox: undefined;
  ImapConnection: { mailboxId: string } | undefined;
  MailboxOAuth: OAuthLinkParams | undefined;
  Plans: undefined;
  Profile: undefined;
  NotificationSettings: undefined;
  RegionalSettings: undefined;
  Security: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Mailboxes: undefined;
  MailboxDetail: { mailboxId: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Thread: { threadId: string };
  Attachment: AttachmentReference;
  Compose: ComposeParams | undefined;
  Receptionist: undefined;
  ReceptionistNumber: undefined;
  ReceptionistText: { field: 'greeting' | 'businessHoursText'; receptionist: ReceptionistResponse };
  TransferRules: undefined;
  TransferRule: { rules: TransferRule[]; ruleIndex: number };
  TrialCall: undefined;
  Call: { callId: string };
  Letters: undefined;
  Letter: { letterId: string };
  LetterDocument: { letterId: string; document: LetterDocument };
  LetterForm: LetterFormParams | undefined;
  ConnectorForm: { kind: IntegrationKind };
  Drafts: undefined;
  Outbox: undefined;
  Templates: undefined;
  TemplateEditor: { templateId: string } | undefined;
  Search: { query?: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
