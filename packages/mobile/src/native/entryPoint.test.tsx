/** Starts index.js with the real adapters. Jest runs this file once for each platform. */

import '../../dev/testing/nativeLibraryMocks';
import notifee, { EventType } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import type { ComponentType } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { getItem, type SensitiveInfoItem } from 'react-native-sensitive-info';
import { buildEntitlement } from '../../dev/testing/fixtures/billing';
import { InMemoryServer } from '../../dev/testing/inMemoryServer';
import { serveSampleAccount } from '../../dev/testing/sampleAccount';
import { TOKEN_KEY, USER_ID_KEY } from '../data/session';

/** MainActivity.kt and AppDelegate.swift start the component of this name. */
const NATIVE_COMPONENT_NAME = 'Courlis';

let RootComponent: ComponentType;

async function storeSession() {
  jest
    .mocked(getItem)
    .mockImplementation(async (key) =>
      key === TOKEN_KEY ? ({ value: 'test-token' } as SensitiveInfoItem) : null,
    );
  await createAsyncStorage('courlis').setItem(USER_ID_KEY, 'user-1');
}

beforeAll(() => {
  const server = new InMemoryServer();
  serveSampleAccount(server);
  server.on('GET /entitlement', () => buildEntitlement());
  axios.defaults.adapter = server.adapter;

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === NATIVE_COMPONENT_NAME,
  )!;
  RootComponent = getComponent();
});

beforeEach(async () => {
  jest.mocked(getItem).mockResolvedValue(null);
  await createAsyncStorage('courlis').clear();
});

it('renders the sign-in form on a first launch', async () => {
  await renderAsync(<RootComponent />);

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('renders the inbox when a session is stored', async () => {
  await storeSession();

  await renderAsync(<RootComponent />);

  expect(await screen.findByText('Quote for the spring catalogue')).toBeOnTheScreen();
});

it('opens the link that launched the app', async () => {
  await storeSession();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('courlis://deals/deal-1');

  await renderAsync(<RootComponent />);

  expect(await screen.findByText('Spring catalogue')).toBeOnTheScreen();
});

it('opens Compose for the mailto link that launched the app', async () => {
  await storeSession();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('mailto:a@a.example?subject=C++%20%26');

  await renderAsync(<RootComponent />);

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('C++ &');
});

it('opens a notification that was pressed before the app mounted', async () => {
  await storeSession();
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { path: 'deals/deal-1' } } },
  });

  await renderAsync(<RootComponent />);

  expect(await screen.findByText('Spring catalogue')).toBeOnTheScreen();
});
