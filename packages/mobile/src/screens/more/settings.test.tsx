import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildUser } from '../../../dev/testing/fixtures/user';
import { ErrorReply } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { UserResponse, UserUpdate } from '../../data/api/generated';

let services: FakeServices;

async function submitDeletionCode() {
  await renderScreen(services, 'DeleteAccount');
  await pressButton('Email me a confirmation code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await pressButton('Delete for good');
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on<UserResponse, UserUpdate>('PATCH /user', ({ body }) => buildUser(body));
  services.server.on('POST /account-deletion/codes', () => undefined);
});

it('shows the new name after the profile is saved', async () => {
  await renderScreen(services, 'Tabs', { screen: 'More' });
  await pressButton('Profile');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Alexandra Vidal');

  await pressButton('Save');

  expect(await screen.findByText('Alexandra Vidal')).toBeOnTheScreen();
});

it('switches the interface language at once', async () => {
  await renderScreen(services, 'RegionalSettings');

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Français' }));

  expect(await screen.findByText('Langue et fuseau horaire')).toBeOnTheScreen();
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
