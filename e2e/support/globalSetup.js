import { expect } from '@playwright/test';

import { e2eSettings } from '../../dev/settings';
import { createApiClient } from './apiClient';

const API_START_TIMEOUT_MS = 120_000;

/** Has Metro build the bundle now, so that no test's timeout pays for it. */
async function buildPreviewBundle() {
  const appPage = await fetch(`${e2eSettings.previewUrl}/app.html`);
  const [bundlePath] = (await appPage.text()).match(/[^"]+\.bundle[^"]+/);
  const response = await fetch(e2eSettings.previewUrl + bundlePath);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview does not bundle: ${JSON.parse(body).message}`);
  }
}

function waitForApi() {
  const api = createApiClient();
  return expect(() => api.get('/dev/logins')).toPass({ timeout: API_START_TIMEOUT_MS });
}

export default async function setUpStack() {
  await Promise.all([buildPreviewBundle(), waitForApi()]);
}
