import { getCountry, getLocales } from 'react-native-localize';

/** @type {import('./types').Device} */
export const device = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getCountryCode: () => getCountry(),
};
