export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DeviceService {
  getId(): Promise<string>;
  getName(): string;
  getLanguageTag(): string;
}

export type HapticKind = 'selection' | 'impact' | 'success';
