import { test as base, expect } from '@playwright/test';

import { createApiClient } from './apiClient';
import { createSession } from './members';

async function createAppUrl(member, link) {
  const query = link ? `?${new URLSearchParams({ link })}` : '';
  if (!member) {
    return `/app.html${query}`;
  }
  // The page is a device of its own, so its sign-out leaves `member.api` signed in.
  const { accessToken, refreshToken } = await createSession(member.contact);
  return `/app.html${query}#${new URLSearchParams({ accessToken, refreshToken })}`;
}

function recordErrors(context, errors) {
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('response', response => {
    if (response.status() === 500) {
      errors.push(`${response.request().method()} ${response.url()} returned 500`);
    }
  });
  // React reports here the render errors that an error boundary has caught.
  context.on('console', message => {
    if (message.type() === 'error' && /^\w*Error: /.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend({
  /**
   * `openApp(member, options)` returns a page with the app, on a device of its own: signed in as
   * `member`, or signed out for `null`. `options` are Playwright's context options (`permissions`,
   * `geolocation`, `locale`, …), `link`, an `ortak://` link that launches the app, and
   * `beforeLoad(page)`. An uncaught error or a 500 on any such page fails the test.
   */
  async openApp({ browser }, use) {
    const contexts = [];
    const errors = [];
    await use(async (member = null, { link, beforeLoad, ...contextOptions } = {}) => {
      const locale = member?.language ?? 'en';
      const context = await browser.newContext({ locale, ...contextOptions });
      contexts.push(context);
      recordErrors(context, errors);
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(await createAppUrl(member, link));
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'uncaught page errors and server errors').toEqual([]);
  },

  /** `setGatewayFailing(name, isFailing)` switches a fake gateway until the end of the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async setGatewayFailing({}, use) {
    const api = createApiClient();
    const changedNames = new Set();
    const setFailing = (name, isFailing) => api.put(`/dev/gateways/${name}`, { isFailing });
    await use((name, isFailing = true) => {
      changedNames.add(name);
      return setFailing(name, isFailing);
    });
    await Promise.all([...changedNames].map(name => setFailing(name, false)));
  },
});
