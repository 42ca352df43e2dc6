import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/fakeServices';
import { buildUser } from '../../../dev/testing/fixtures/user';
import { ErrorReply, NO_RESPONSE } from '../../../dev/testing/inMemoryServer';
import { pressButton, renderApp, renderSignedInApp } from '../../../dev/testing/renderApp';
import type { SignInResponse } from '../../data/api/generated';
import { TOKEN_KEY, USER_ID_KEY } from '../../data/session';

let services: FakeServices;

async function requestCode(email = 'alex@studio.example') {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Email me a code');
}

async function signIn() {
  await requestCode();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
}

beforeEach(() => {
  services = createFakeServices();
  services.server.on('POST /auth/codes', () => undefined);
  services.server.on<SignInResponse>('POST /auth/sessions', () => ({
    token: 'new-token',
    user: buildUser(),
    isNewUser: false,
  }));
});

it('stores the token in secure storage after a correct code', async () => {
  await renderApp(services);

  await signIn();

  await screen.findByRole('tab', { name: 'More' });
  expect(await services.secureStorage.getItem(TOKEN_KEY)).toBe('new-token');
});

it('links to the terms before sign-in', async () => {
  const termsUrl = 'https://courlis.example/terms';
  services.server.on('GET /legal-links', () => ({ termsUrl, privacyPolicyUrl: null }));

  await renderApp(services);

  expect(await screen.findByRole('link', { name: 'Terms of use' })).toBeOnTheScreen();
});

it('shows the field error for a malformed address', async () => {
  await renderApp(services);

  await requestCode('alex');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

it('stays on the code screen after a wrong code', async () => {
  services.server.on('POST /auth/sessions', () => new ErrorReply(401, 'invalid_code'));
  await renderApp(services);

  await signIn();

  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
});

it('offers Retry when the API does not respond', async () => {
  services.server.on('POST /auth/sessions', () => NO_RESPONSE);
  await renderApp(services);

  await signIn();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('stores nothing when the API does not respond', async () => {
  services.server.on('POST /auth/sessions', () => NO_RESPONSE);
  await renderApp(services);

  await signIn();
  await screen.findByRole('button', { name: 'Retry' });

  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});

it('returns to the welcome screen when the token is refused', async () => {
  services.server.on('GET /user', () => new ErrorReply(401, 'unauthorized'));

  await renderSignedInApp(services);

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

it.each([
  { outcome: 'keeps', previousUser: 'the same', userId: buildUser().id, expectedValue: 'stored' },
  { outcome: 'erases', previousUser: 'another', userId: 'other-user', expectedValue: null },
])(
  '$outcome the local data of $previousUser user at sign-in',
  async ({ userId, expectedValue }) => {
    await services.storage.setItem(USER_ID_KEY, userId);
    await services.storage.setItem('localData', 'stored');
    await renderApp(services);

    await signIn();

    await screen.findByRole('tab', { name: 'More' });
    expect(await services.storage.getItem('localData')).toBe(expectedValue);
  },
);
