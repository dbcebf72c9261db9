import { createMember, expect, getTranslator, getVisibleText, test } from './support';
import { sendMessages } from './support/messaging';
import { createOutage } from './support/outage';
import {
  buildTerms,
  createBuyer,
  createSupplier,
  publishRequest,
  submitOffer,
} from './support/trade';

const t = getTranslator('en');

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

/** Returns each bubble's first line, from the top. The list recycles rows, so the DOM's order differs. */
function listShownTexts(bubbles) {
  return bubbles.evaluateAll(elements =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map(element => element.innerText.split('\n')[0]),
  );
}

async function openWithOutage(openApp, member, link) {
  const outage = createOutage();
  const page = await openApp(member, { link, beforeLoad: outage.attach });
  await outage.waitForSocket();
  return { page, outage };
}

async function openNegotiation(openApp) {
  const [buyer, supplier] = await Promise.all([createBuyer(), createSupplier()]);
  const offer = await submitOffer(supplier, await publishRequest(buyer));
  const { page, outage } = await openWithOutage(openApp, buyer, `ortak://offers/${offer.id}`);
  await expect(page.getByTestId('revision-1')).toBeVisible();
  return { page, outage, supplier, offerPath: `/offers/${offer.id}` };
}

test('after an outage a chat has each message of both members once', async ({ openApp }) => {
  const [member, peer] = await Promise.all([createMember(), createMember()]);
  await sendMessages(peer, member, ['Before']);
  const { page, outage } = await openWithOutage(openApp, member, `ortak://chats/${peer.id}`);
  const bubbles = page.getByTestId('message-bubble');
  await expect(bubbles).toHaveCount(1);

  async function sendText(text) {
    await page.getByRole('textbox', { name: t('messaging.composerLabel') }).fill(text);
    await getButton(page, t('messaging.send')).click();
    await expect(bubbles.filter({ hasText: text })).toContainText(t('messaging.status.sending'));
  }

  async function listStoredTexts() {
    const { items } = await peer.api.get(`/conversations/${member.id}/messages`);
    return items.map(message => message.text).reverse();
  }

  outage.loseReplies();
  await sendText('Unacknowledged');
  await expect.poll(listStoredTexts).toContain('Unacknowledged');
  await sendMessages(peer, member, ['Missed']);
  await outage.disconnect();
  await sendText('Queued');
  outage.restore();

  const expectedTexts = ['Before', 'Unacknowledged', 'Missed', 'Queued'];
  await expect.poll(() => listShownTexts(bubbles)).toEqual(expectedTexts);
  await expect(page.getByText(t('messaging.status.sending'))).toHaveCount(0);
  expect(await listStoredTexts()).toEqual(expectedTexts);
});

test('after an outage a thread shows the revision that it missed', async ({ openApp }) => {
  const { page, outage, supplier, offerPath } = await openNegotiation(openApp);

  await outage.disconnect();
  const terms = buildTerms({ unitPrice: '3.1', revisionNumber: 1 });
  await supplier.api.post(`${offerPath}/revisions`, terms);
  outage.restore();

  await expect(page.getByTestId('revision-2')).toContainText('$3.10');
});

test('a counter that is sent again after a lost reply adds one revision', async ({ openApp }) => {
  const { page, outage, supplier, offerPath } = await openNegotiation(openApp);
  await getButton(page, 'Counter').click();
  await page.getByRole('textbox', { name: 'Unit price' }).fill('2.95');
  outage.loseReplies();
  await getButton(page, 'Send new terms').click();
  await expect(getVisibleText(page, t('errors.network_error'))).toBeVisible();
  await outage.disconnect();
  outage.restore();
  // The form's current terms show that the app has caught up with the stored counter.
  await expect(getVisibleText(page, '$2.95 / m').first()).toBeVisible();

  await getButton(page, 'Send new terms').click();

  await expect(page.getByTestId('revision-2')).toBeVisible();
  const { revisions } = await supplier.api.get(offerPath);
  expect(revisions.map(revision => Number(revision.unitPrice))).toEqual([3.35, 2.95]);
});

test('an accept that is sent again after a lost reply makes one deal', async ({ openApp }) => {
  const { page, outage, supplier } = await openNegotiation(openApp);

  async function acceptTerms() {
    await getButton(page, 'Accept').click();
    await page.getByTestId('confirm-button').click();
  }

  outage.loseReplies();
  await acceptTerms();
  await expect(getVisibleText(page, t('errors.network_error'))).toBeVisible();
  await outage.disconnect();
  outage.restoreRequests();
  await acceptTerms();

  await expect(page.getByTestId('decision')).toContainText('Revision 1 accepted');
  const company = await supplier.api.get(`/companies/${supplier.company.id}`);
  expect(company.awardedDealCount).toBe(1);
});
