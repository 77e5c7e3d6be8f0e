/** Encrypted key-value storage. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The parts of the phone that the app reaches through an adapter. */
export interface Device {
  secureStore: SecureStore;
}
