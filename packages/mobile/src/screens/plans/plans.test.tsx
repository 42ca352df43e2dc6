import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMemoryBilling } from '../../../dev/testing/fakeAccountServices';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import {
  buildEntitlement,
  buildExpiredEntitlement,
  buildPlanOffer,
} from '../../../dev/testing/fixtures/billing';
import { buildMailbox } from '../../../dev/testing/fixtures/mailbox';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen, renderSignedInApp } from '../../../dev/testing/renderApp';
import { getUser } from '../../data/api/generated';
import { ApiError } from '../../data/apiError';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

it('shows the days left in the trial', async () => {
  await renderScreen(services, 'Tabs', { screen: 'More' });

  expect(await screen.findByText('Free trial · 9 days left')).toBeOnTheScreen();
});

it('shows the remaining allowance', async () => {
  await renderScreen(services, 'Plans');

  expect(await screen.findByText('12 of 20 left')).toBeOnTheScreen();
});

it('links to the operator’s terms', async () => {
  const termsUrl = 'https://courlis.example/terms';
  services.server.on('GET /legal-links', () => ({ termsUrl, privacyPolicyUrl: null }));
  await renderScreen(services, 'Plans');

  fireEvent.press(await screen.findByRole('link', { name: 'Terms of use' }));

  expect(Linking.openURL).toHaveBeenCalledWith(termsUrl);
});

it('activates the selected tier after its purchase', async () => {
  await renderScreen(services, 'Plans');
  fireEvent.press(await screen.findByRole('radio', { name: /Business/ }));

  await pressButton('Subscribe to Business');

  expect(await screen.findByText(/^Business · Renews/)).toBeOnTheScreen();
});

it.each([
  { status: 'cancelled', expectedText: /Purchase cancelled/ },
  { status: 'pending', expectedText: /waiting for approval/ },
  { status: 'purchased', expectedText: /change at its next renewal/ },
] as const)(
  'explains the status $status when the plan is unchanged',
  async ({ status, expectedText }) => {
    services.billing.purchase = async () => status;
    await renderScreen(services, 'Plans');

    await pressButton('Subscribe to Pro');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  { source: 'store', error: new Error('Declined'), expectedText: /store couldn’t complete/ },
  {
    source: 'network',
    error: new ApiError(null, 'network_error'),
    expectedText: /If you were charged/,
  },
])('explains a $source failure', async ({ error, expectedText }) => {
  services.billing.purchase = () => Promise.reject(error);
  await renderScreen(services, 'Plans');

  await pressButton('Subscribe to Pro');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderScreen(services, 'Plans');

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

it('disables the purchase when the store gives no price', async () => {
  services.billing.getPlans = async () => [buildPlanOffer({ price: null })];

  await renderScreen(services, 'Plans');

  expect(await screen.findByRole('button', { name: 'Subscribe to Pro' })).toBeDisabled();
});

it('asks to choose the active mailboxes after a downgrade', async () => {
  services.billing = createMemoryBilling(buildEntitlement({ plan: 'solo', mailboxLimit: 1 }));
  services.server.on('GET /mailboxes', () => ({
    items: [buildMailbox(), buildMailbox({ id: 'mailbox-2', isActive: false })],
  }));

  await renderScreen(services, 'Plans');

  expect(await screen.findByText(/keeps 1 mailbox active/)).toBeOnTheScreen();
});

it('names the limit of a plan_limit error in the upgrade prompt', async () => {
  await renderSignedInApp(services);
  services.server.on('GET /user', () => new ErrorReply(403, 'plan_limit', { limit: 'letters' }));

  await act(() => getUser().catch(() => undefined));

  expect(await screen.findByText('No letters left this month')).toBeOnTheScreen();
});

it('keeps typed text through a refused save and a purchase', async () => {
  services.billing = createMemoryBilling(buildExpiredEntitlement());
  services.server.on('POST /contacts', () => new ErrorReply(403, 'plan_expired'));
  await renderScreen(services, 'NewContact');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Camille Morel');

  await pressButton('Save');
  await pressButton('See plans');
  await pressButton('Subscribe to Pro');

  expect(await screen.findByDisplayValue('Camille Morel')).toBeOnTheScreen();
});
