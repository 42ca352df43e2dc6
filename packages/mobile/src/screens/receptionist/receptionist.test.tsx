import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createMemoryBilling } from '../../../dev/testing/fakeAccountServices';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildExpiredEntitlement } from '../../../dev/testing/fixtures/billing';
import { RECEPTIONIST, VOICEMAIL_CALL } from '../../../dev/testing/fixtures/receptionist';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { CallResponse } from '../../data/api/generated';

let services: FakeServices;

function serveCalls(items: CallResponse[]) {
  services.server.on('GET /calls', () => ({ items, nextCursor: null }));
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on('GET /receptionist', () => RECEPTIONIST);
  serveCalls([VOICEMAIL_CALL]);
});

it('adds a call to the log when call:new arrives', async () => {
  serveCalls([]);
  await renderScreen(services, 'Receptionist');
  await screen.findByText('No calls yet');

  serveCalls([VOICEMAIL_CALL]);
  await act(async () => services.realtime.emit('call:new', { callId: VOICEMAIL_CALL.id }));

  expect(await screen.findByText(VOICEMAIL_CALL.displayNumber)).toBeOnTheScreen();
});

it('plays one voicemail at a time', async () => {
  serveCalls([VOICEMAIL_CALL, { ...VOICEMAIL_CALL, id: 'call-2' }]);
  await renderScreen(services, 'Receptionist');

  for (const button of await screen.findAllByRole('button', { name: 'Play voicemail' })) {
    fireEvent.press(button);
  }

  expect(await screen.findAllByRole('button', { name: 'Pause' })).toHaveLength(1);
});

it('keeps the log readable but hides the settings once the plan has ended', async () => {
  services.billing = createMemoryBilling(buildExpiredEntitlement());

  await renderScreen(services, 'Receptionist');

  await screen.findByText(VOICEMAIL_CALL.displayNumber);
  expect(screen.queryByRole('switch')).toBeNull();
});

it('saves a transfer rule without the deselected day', async () => {
  await renderScreen(services, 'TransferRule', { rules: [], ruleIndex: 0 });

  await fireEventAsync.changeText(screen.getByLabelText('Transfer to'), '06 39 98 01 00');
  await pressButton('Wed');
  await pressButton('Save');

  await waitFor(() =>
    expect(services.server.listRequests('PATCH /receptionist')).toMatchObject([
      { body: { transferRules: [{ weekdays: [1, 2, 4, 5] }] } },
    ]),
  );
});
