import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';

let services: FakeServices;

async function submitConnectorForm(url: string) {
  await renderScreen(services, 'ConnectorForm', { kind: 'crm_a' });
  await fireEventAsync.changeText(screen.getByLabelText('Address'), url);
  await fireEventAsync.changeText(screen.getByLabelText('API key'), 'key');
  await pressButton('Test and connect');
}

beforeEach(() => {
  services = createFakeServices();
});

it('adds https to an address that was typed without it', async () => {
  await submitConnectorForm('crm.example');

  await waitFor(() =>
    expect(services.server.listRequests('POST /integrations')).toMatchObject([
      { body: { url: 'https://crm.example' } },
    ]),
  );
});

it('explains a refused key', async () => {
  services.server.on('POST /integrations', () => new ErrorReply(422, 'integration_unauthorized'));

  await submitConnectorForm('https://crm.example');

  expect(await screen.findByText(/refused the key or password/)).toBeOnTheScreen();
});
