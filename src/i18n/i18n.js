import './polyfills';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import az from './locales/az';
import en from './locales/en';
import ru from './locales/ru';
import tr from './locales/tr';

export const DEFAULT_LANGUAGE = 'en';

/** Each language's name in that language, in the order that pickers show. */
export const NATIVE_LANGUAGE_NAMES = {
  tr: 'Türkçe',
  az: 'Azərbaycanca',
  ru: 'Русский',
  en: 'English',
};

/** The texts of each language, by namespace. A key starts with its namespace: `trade.title`. */
export const translations = { tr, az, ru, en };

/** The app's i18next instance. `useTranslation()` uses it without a provider. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(translations).map(([language, translation]) => [language, { translation }]),
  ),
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React renders strings as text, so escaping would show entities to the member.
  interpolation: { escapeValue: false },
});
