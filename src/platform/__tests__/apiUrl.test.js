import { parseApiUrl } from '../apiUrl';

test('drops a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/', { allowHttp: false })).toBe(
    'https://api.example.com',
  );
});

test("a debug build accepts a developer's machine over HTTP", () => {
  expect(parseApiUrl('http://192.168.1.20:8000', { allowHttp: true })).toBe(
    'http://192.168.1.20:8000',
  );
});

test.each([undefined, '', 'api.example.com', 'https://', 'http://api.example.com'])(
  'a release build refuses %p',
  value => {
    expect(() => parseApiUrl(value, { allowHttp: false })).toThrow('API_URL must be an https://');
  },
);
