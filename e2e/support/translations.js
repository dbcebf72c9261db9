import { i18n } from '../../src/i18n/i18n';

/** Returns the app's `t` function for `language`. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
