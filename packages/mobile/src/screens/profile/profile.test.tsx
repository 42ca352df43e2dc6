import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildUser } from '../../../dev/testing/fixtures/user';
import { pressButton, renderScreen } from '../../../dev/testing/renderApp';
import type { UserResponse, UserUpdate } from '../../data/api/generated';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.server.on<UserResponse, UserUpdate>('PATCH /user', ({ body }) => buildUser(body));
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
