import { i18n, translations } from './i18n';

const ERROR_KEY_PREFIXES = [
  'errors',
  ...Object.keys(translations.en).map(namespace => `${namespace}.errors`),
];

function getErrorKeys(code) {
  return ERROR_KEY_PREFIXES.map(prefix => `${prefix}.${code}`);
}

/**
 * Translates an API error by its code, from `errors.<code>` or any `<namespace>.errors.<code>`.
 * The text can use each value of `error.details`, and `retryAfterMinutes`.
 *
 * @param {{code?: string, details?: object} | undefined} error
 */
export function getErrorMessage(error) {
  const details = error?.details ?? {};
  const retryAfterMinutes = Math.ceil((details.retryAfterSeconds ?? 60) / 60);
  return i18n.t([...getErrorKeys(error?.code), 'errors.unknown'], {
    replace: { ...details, retryAfterMinutes },
  });
}

/**
 * Translates one entry of an API error's `fields`.
 *
 * @param {{code: string, limit?: number | string}} fieldError
 */
export function getFieldErrorMessage({ code, ...values }) {
  return i18n.t([`errors.fields.${code}`, ...getErrorKeys(code), 'errors.fields.invalid'], {
    replace: values,
  });
}
