import { deleteItem, getAllItems, getItem, setItem } from 'react-native-sensitive-info';
import type { KeyValueStorage } from '../runtime/services';

// The library's default access control asks for biometrics on every read.
const OPTIONS = { service: 'com.courlis.app', accessControl: 'none' } as const;

export const secureStorage: KeyValueStorage = {
  getItem: async (key) => (await getItem(key, OPTIONS))?.value ?? null,
  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },
  getAllKeys: async () => (await getAllItems(OPTIONS)).map((item) => item.key),
};
