import type { Backend } from '@vilacopa/contract/client';
import type { Language } from '@vilacopa/contract/errors';
import type { Session, User } from '@vilacopa/contract/schemas';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type TokenStore = Omit<KeyValueStorage, 'getAllKeys'>;

export interface SessionService {
  requestCode(email: string): Promise<unknown>;
  createSession(email: string, code: string): Promise<Session>;
  getUser(token: string): Promise<User>;
  deleteSession(token: string): Promise<unknown>;
}

export type ImageSource = 'camera' | 'gallery';

export type PickedImage = { status: 'picked'; file: Blob } | { status: 'denied' | 'cancelled' };

export interface ImagePicker {
  /** The picked image is already resized for upload. */
  pickImage(source: ImageSource): Promise<PickedImage>;
}

/** The app's external dependencies, provided by its entry point. */
export interface Services {
  backend: Backend;
  sessionService: SessionService;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  imagePicker: ImagePicker;
  getLanguage: () => Language;
  /** Reports the current state and every change. Returns an unsubscribe function. */
  observeNetwork(onChange: (isConnected: boolean) => void): () => void;
}
