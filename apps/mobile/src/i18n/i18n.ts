import './pluralRulesPolyfill';

import { type Language, LANGUAGES } from '@civic/contract/phone';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { DeviceServices } from '../device/deviceServices';
import * as strings from './strings';

const LANGUAGE_KEY = 'language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Section in keyof typeof strings]: (typeof strings)[Section]['en'] } };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: buildResource('en'), te: buildResource('te') },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

function buildResource(language: Language): { translation: object } {
  return {
    translation: Object.fromEntries(Object.entries(strings).map(([name, section]) => [name, section[language]])),
  };
}

function parseLanguage(languageCode: string | null): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

/** Applies the language that the user chose, else the phone's language. */
export async function restoreLanguage({ storage, system }: DeviceServices): Promise<void> {
  await i18next.changeLanguage(parseLanguage((await storage.getItem(LANGUAGE_KEY)) ?? system.getLanguageCode()));
}

export async function selectLanguage({ storage }: DeviceServices, language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await storage.setItem(LANGUAGE_KEY, language);
}

export function useLanguage(): Language {
  return parseLanguage(useTranslation().i18n.language);
}
