import { createFakeFile } from '../../dev/testing/fakePlatform';
import { getErrorMessage } from '../i18n';
import { findFileError } from './files';

test('a PDF with a Cyrillic name is accepted as a verification document', () => {
  const file = createFakeFile({ name: 'Устав.pdf', mimeType: 'application/pdf' });

  expect(findFileError(file, 'verification_document')).toBeNull();
});

test.each([
  [
    { mimeType: 'image/heic' },
    'product_photo',
    'This type of file is not accepted. Use JPEG, PNG, WebP.',
  ],
  [{ size: 0 }, 'product_photo', 'The file is empty.'],
  [{ size: 10 * 1024 * 1024 + 1 }, 'product_photo', 'The file is larger than 10 MB.'],
  [
    { mimeType: 'video/mp4', durationMs: 61_000 },
    'post_video',
    'The recording is longer than 60 seconds.',
  ],
])('a file with %j is refused as %s', (overrides, purpose, expected) => {
  expect(getErrorMessage(findFileError(createFakeFile(overrides), purpose))).toBe(expected);
});
