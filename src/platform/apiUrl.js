/** Returns the API_URL build setting without a trailing slash, or throws if it is unusable. */
export function parseApiUrl(value, { allowHttp }) {
  const pattern = allowHttp ? /^https?:\/\/[^\s/]\S*$/ : /^https:\/\/[^\s/]\S*$/;
  if (!pattern.test(value ?? '')) {
    const expected = allowHttp ? 'an http:// or https:// address' : 'an https:// address';
    throw new Error(`API_URL must be ${expected}, but is ${value}. See docs/phone.md.`);
  }
  return value.replace(/\/+$/, '');
}
