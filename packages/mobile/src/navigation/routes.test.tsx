/** Renders every route. Jest runs this file once for each platform. */

import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../dev/testing/fakeServices';
import { ASSISTANT_TOKEN } from '../../dev/testing/fixtures/assistants';
import { buildBookingPage, buildEvent } from '../../dev/testing/fixtures/calendar';
import { buildContact, buildDeal } from '../../dev/testing/fixtures/crm';
import { PENDING_FOLLOW_UP } from '../../dev/testing/fixtures/followUps';
import { buildProposal } from '../../dev/testing/fixtures/proposals';
import { RECEPTIONIST } from '../../dev/testing/fixtures/receptionist';
import { openScreen, renderApp, renderScreen } from '../../dev/testing/renderApp';
import { serveSampleAccount } from '../../dev/testing/sampleAccount';
import { queryClient } from '../data/queryClient';
import type { RootStackParamList, TabParamList } from './routes';
import { navigationRef } from './stack';

type RenderedNode = ReturnType<typeof screen.toJSON> | string;
type SignedOutRouteName = 'Welcome' | 'SignInCode';

const SIGNED_OUT_ROUTES: Pick<RootStackParamList, SignedOutRouteName> = {
  Welcome: undefined,
  SignInCode: { email: 'alex@studio.example' },
};

const SIGNED_IN_ROUTES: Omit<RootStackParamList, SignedOutRouteName | 'Tabs'> = {
  AiActivity: undefined,
  Attachment: { id: 'attachment-1', name: 'Quote.pdf', contentType: 'application/pdf' },
  BookingAddress: buildBookingPage(),
  BookingSettings: undefined,
  CaldavConnection: { serverUrl: '', username: '' },
  CalendarConnections: undefined,
  CalendarOAuth: undefined,
  Call: { callId: 'call-1' },
  Chat: undefined,
  Compose: undefined,
  ConnectMailbox: undefined,
  ConnectorForm: { kind: 'drive' },
  Contact: { contactId: buildContact().id },
  ContactImport: undefined,
  Deal: { dealId: 'deal-1' },
  DeleteAccount: undefined,
  Drafts: undefined,
  EditAssistantToken: { token: ASSISTANT_TOKEN },
  EditContact: { contact: buildContact() },
  EditDeal: { deal: buildDeal() },
  EditEvent: { event: buildEvent() },
  EditFollowUp: { followUp: PENDING_FOLLOW_UP },
  EditProposal: { proposal: buildProposal() },
  Event: { eventId: 'event-1' },
  ImapConnection: undefined,
  Integrations: undefined,
  Letter: { letterId: '1' },
  LetterDocument: { letterId: '1', document: 'pdf' },
  LetterForm: undefined,
  Letters: undefined,
  MailboxDetail: { mailboxId: 'mailbox-1' },
  Mailboxes: undefined,
  MailboxOAuth: undefined,
  NewAssistantToken: undefined,
  NewContact: undefined,
  NewDeal: undefined,
  NewEvent: {},
  NotificationSettings: undefined,
  Outbox: undefined,
  Plans: undefined,
  Privacy: undefined,
  Profile: undefined,
  Receptionist: undefined,
  ReceptionistNumber: undefined,
  ReceptionistText: { field: 'greeting', receptionist: RECEPTIONIST },
  RegionalSettings: undefined,
  Search: { query: 'quote' },
  Security: undefined,
  SellingSettings: undefined,
  TemplateEditor: undefined,
  Templates: undefined,
  Thread: { threadId: 'thread-1' },
  TransferRule: { rules: [], ruleIndex: 0 },
  TransferRules: undefined,
  TrialCall: undefined,
  VideoRoom: { url: 'https://api.courlis.example/rooms/1', title: 'Kick-off' },
  WeeklyHours: buildBookingPage(),
};

const TAB_SECTIONS: { [Name in keyof TabParamList]: TabParamList[Name][] } = {
  Inbox: [undefined],
  Today: [{ section: 'briefing' }, { section: 'followUps' }, { section: 'activity' }],
  Pipeline: [{ section: 'deals' }, { section: 'contacts' }, { section: 'insights' }],
  Calendar: [
    { view: 'day', date: '2027-03-04' },
    { view: 'week', date: '2027-03-04' },
  ],
  More: [undefined],
};

let services: FakeServices;

function listRouteNames<Routes extends object>(routes: Routes) {
  return Object.keys(routes) as (keyof Routes)[];
}

/** A browser displays these strings; a phone does not. */
function listStringsOutsideText(node: RenderedNode): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  if (Array.isArray(node)) {
    return node.flatMap(listStringsOutsideText);
  }
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(listStringsOutsideText);
}

async function expectRouteToRender(name: string) {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  const failedQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.status === 'error' });

  expect(services.reportError).not.toHaveBeenCalled();
  expect(navigationRef.getCurrentRoute()?.name).toBe(name);
  expect(failedQueries.map((query) => query.queryKey)).toEqual([]);
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

beforeEach(() => {
  services = createFakeServices();
  serveSampleAccount(services.server);
});

it.each(listRouteNames(SIGNED_OUT_ROUTES))('renders %s', async (name) => {
  await renderApp(services);
  await openScreen(name, SIGNED_OUT_ROUTES[name]);

  await expectRouteToRender(name);
});

it.each(listRouteNames(SIGNED_IN_ROUTES))('renders %s', async (name) => {
  await renderScreen(services, name, SIGNED_IN_ROUTES[name]);

  await expectRouteToRender(name);
});

describe.each(listRouteNames(TAB_SECTIONS))('the %s tab', (name) => {
  it.each<TabParamList[typeof name]>(TAB_SECTIONS[name])(
    'renders with the params %j',
    async (params) => {
      await renderScreen(services, 'Tabs', { screen: name, params } as RootStackParamList['Tabs']);

      await expectRouteToRender(name);
    },
  );
});
