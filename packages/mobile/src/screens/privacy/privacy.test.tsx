import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';

let services: FakeServices;

async function submitDeletionCode() {
  await renderScreen(services, 'DeleteAccount');
  await pressButton('Email me a confirmation code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await pressButton('Delete for good');
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on('POST /account-deletion/codes', () => undefined);
});

it('shows the field error for a wrong deletion code', async () => {
  services.server.on('POST /account-deletion', () => new ErrorReply(422, 'invalid_code'));

  await submitDeletionCode();

  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
});

it('erases the data on the phone after deletion', async () => {
  services.server.on('POST /account-deletion', () => undefined);

  await submitDeletionCode();

  await screen.findByText('Your account is deleted');
  expect(await services.storage.getAllKeys()).toEqual([]);
});

it('recovers from a render error through the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services.server.on('GET /privacy-summary', () => ({}));
  await renderScreen(services, 'Privacy');

  await pressButton('Restart Courlis');

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
