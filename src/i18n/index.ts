import './plural-rules';
import type { Language } from '@vilacopa/contract/errors';
import { getLocales } from 'expo-localization';
import i18next, { changeLanguage, use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'pt' ? 'pt-BR' : 'en';
}

void registerPlugin(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
  // React escapes text; escaping here would display HTML entities.
  interpolation: { escapeValue: false },
  initAsync: false,
});

export function getLanguage(): Language {
  return i18next.language as Language;
}

/** Null selects the device's language. */
export async function applyLanguage(language: Language | null): Promise<void> {
  await changeLanguage(language ?? getDeviceLanguage());
  if (Platform.OS === 'web') document.documentElement.lang = getLanguage();
}
