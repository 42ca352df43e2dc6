import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { hideSnackbar } from '@courlis/ui';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { queryClient } from '../../src/data/queryClient';
import { resetUserStores } from '../../src/data/userStores';
import { provideServices } from '../../src/runtime/services';
import { createFakeServices } from './fakeServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Library components that set state from their own timers, which no test can wrap in act(). */
const SELF_UPDATING_COMPONENT_PATTERN =
  /BottomTabView|FlashList|ViewHolderCollection|VirtualizedList/;

const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!isActWarning || !SELF_UPDATING_COMPONENT_PATTERN.test(values[0])) {
    logError(message, ...values);
  }
};

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// A finite gcTime leaves a timer that keeps Jest's process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => provideServices(createFakeServices()));

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  hideSnackbar();
  await resetUserStores();
});
