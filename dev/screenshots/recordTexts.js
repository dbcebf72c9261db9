import { e2eSettings } from '../settings';

const NAME_FIELDS = /^(name|title|city|incotermLocation|\w+(Name|Title))$/;
const PROSE_FIELDS = /^(text|description|note|paymentTerms|comment|excerpt|body)$/;

/** Returns two sets that fill with the names and the longer texts that the API sends to `page`. */
export function trackRecordTexts(page) {
  const names = new Set();
  const prose = new Set();

  function collectText(field, value) {
    if (typeof value === 'string' && value.length > 2) {
      if (NAME_FIELDS.test(field)) {
        names.add(value);
      } else if (PROSE_FIELDS.test(field)) {
        prose.add(value.slice(0, 40));
      }
    }
    return value;
  }

  page.on('response', async response => {
    const isJson = response.headers()['content-type'] === 'application/json';
    if (isJson && response.url().startsWith(e2eSettings.apiUrl)) {
      // The body is gone when the scene ends first.
      const body = await response.text().catch(() => '');
      JSON.parse(body || 'null', collectText);
    }
  });
  return { names, prose };
}
