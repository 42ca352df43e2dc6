import { CommonActions } from '@react-navigation/native';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { TOKEN_KEY, USER_ID_KEY } from '../../src/data/session';
import type { RootStackParamList } from '../../src/navigation/routes';
import { navigationRef } from '../../src/navigation/stack';
import type { Services } from '../../src/runtime/services';
import { buildUser } from './fixtures/user';

export async function renderApp(services: Services): Promise<void> {
  await renderAsync(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function renderSignedInApp(services: Services): Promise<void> {
  await services.secureStorage.setItem(TOKEN_KEY, 'test-token');
  await services.storage.setItem(USER_ID_KEY, buildUser().id);
  await renderApp(services);
}

export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  // An asynchronous act() ends with a timer, and the screen's first requests would finish outside it.
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await waitFor(() => expect(navigationRef.getRootState()?.routes.at(-1)?.name).toBe(name));
}

/** Renders the signed-in app and opens one of its screens. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  services: Services,
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await renderSignedInApp(services);
  await openScreen(name, params);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
