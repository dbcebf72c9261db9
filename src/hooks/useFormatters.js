import { useTranslation } from 'react-i18next';

import { i18n } from '../i18n';
import { createFormatters } from '../utils/formatters';

const formattersByLanguage = new Map();

/**
 * Returns the formatters of the current language. Their identity changes only with the language.
 *
 * @returns {ReturnType<typeof createFormatters>}
 */
export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}

/** Returns the formatters of `language`, for code outside components. */
export function getFormatters(language = i18n.language) {
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(language, createFormatters(i18n.getFixedT(language), language));
  }
  return formattersByLanguage.get(language);
}
