import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Backend } from '@vilacopa/contract/client';
import { getLanguage } from '@/i18n';
import { imagePicker } from './image-picker';
import { observeNetwork } from './network';
import { tokenStore } from './token-store';
import type { Services, SessionService } from './types';

function createSessionService(backend: Backend): SessionService {
  const createClient = (token: string | null) =>
    backend.createClient({ getToken: () => token, getLanguage });
  return {
    requestCode: (email) => createClient(null).requestSignInCode({ body: { email } }),
    createSession: (email, code) => createClient(null).createSession({ body: { email, code } }),
    getUser: (token) => createClient(token).getAccount(),
    deleteSession: (token) => createClient(token).deleteSession(),
  };
}

export function createServices(backend: Backend): Services {
  return {
    backend,
    sessionService: createSessionService(backend),
    storage: AsyncStorage,
    tokenStore,
    imagePicker,
    getLanguage,
    observeNetwork,
  };
}
