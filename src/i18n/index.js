export { getErrorMessage, getFieldErrorMessage } from './errorMessages';
export { DEFAULT_LANGUAGE, i18n, NATIVE_LANGUAGE_NAMES } from './i18n';
