import { createLink, parseLink } from './links';
import { MEMBER_ROUTES } from './routes';

const LINKED_ROUTES = MEMBER_ROUTES.filter(route => route.path);

test.each(LINKED_ROUTES)('the link of $name opens it with its params', ({ name, path }) => {
  const params = Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(match => [match[1], '12']));

  const route = parseLink(createLink(name, params));

  expect([route.name, route.params ?? {}]).toEqual([name, params]);
});

test.each([
  'https://example.com/notifications',
  'WIFI:S:office;;',
  'ortak://',
  'ortak://unknown/1',
  'ortak://members/%E0%A4%A',
  'ortak://EditProfile',
])('%s opens nothing', url => {
  expect(parseLink(url)).toBeNull();
});

test('a query string sets no params', () => {
  expect(parseLink('ortak://notifications?page=terms')).toEqual({ name: 'Notifications' });
});

test('route names are unique', () => {
  const names = MEMBER_ROUTES.map(route => route.name);

  expect(names).toEqual([...new Set(names)]);
});
