import { expect } from '@playwright/test';

const QUIET_PERIOD_MS = 500;
const MAX_SCREENSHOT_ATTEMPTS = 4;

/** Returns a function that waits until `page` has had no request for `QUIET_PERIOD_MS`. */
export function trackRequests(page) {
  const pendingRequests = new Set();
  let lastEndTime = Date.now();

  function endRequest(request) {
    pendingRequests.delete(request);
    lastEndTime = Date.now();
  }

  // A video streams for as long as it plays.
  page.on('request', request => request.resourceType() !== 'media' && pendingRequests.add(request));
  page.on('requestfinished', endRequest);
  page.on('requestfailed', endRequest);

  async function isQuiet() {
    // Waiting for a frame first lets a busy page send the requests that it has yet to start.
    const hasContent = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      return document.getElementById('root').innerText !== '';
    });
    return hasContent && pendingRequests.size === 0 && Date.now() - lastEndTime >= QUIET_PERIOD_MS;
  }

  return () => expect.poll(isQuiet, { message: 'the page loads', intervals: [100] }).toBe(true);
}

/** Returns a PNG once two in a row are equal, or the last one if the page keeps moving. */
export async function takeStableScreenshot(page) {
  await page.mouse.move(0, 0);
  let image = await page.screenshot();
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}
