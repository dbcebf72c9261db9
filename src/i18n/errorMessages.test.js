import fs from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from './errorMessages';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/ortak');

// The first argument of the two excluded classes is a record's or a field's name.
const ERROR_CODE_PATTERN = /\b(?!NotFound|InvalidField)[A-Z]\w+Error\(\s*"([a-z_]+)",/g;

function getServerErrorCodes() {
  const codes = fs
    .readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.py'))
    .map(file => fs.readFileSync(path.join(SERVER_DIRECTORY, file), 'utf8'))
    .flatMap(source => [...source.matchAll(ERROR_CODE_PATTERN)].map(([, code]) => code));
  return [...new Set(codes)];
}

test('each code with which the server refuses has a text', () => {
  const codes = getServerErrorCodes();
  const fallbackMessage = getErrorMessage(undefined);

  expect(codes).toContain('validation_failed');
  expect(codes.filter(code => getErrorMessage({ code }) === fallbackMessage)).toEqual([]);
});
