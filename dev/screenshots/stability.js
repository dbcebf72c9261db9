import { expect } from '@playwright/test';

const QUIET_PERIOD_MS = 300;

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

/** Waits until the page has not changed for three frames, or for 30 if it keeps moving. */
export function waitForLayout(page) {
  return page.evaluate(async () => {
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => (quietFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 30 && quietFrameCount < 3; frame += 1) {
      await new Promise(requestAnimationFrame);
      quietFrameCount += 1;
    }
    observer.disconnect();
  });
}
