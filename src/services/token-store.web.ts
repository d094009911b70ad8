import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from './types';

// Browsers have no keychain. The Content Security Policy keeps foreign scripts away from localStorage.
export const tokenStore: TokenStore = AsyncStorage;
