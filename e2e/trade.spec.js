import { addDays } from '../src/utils/dates';
import { createMember, createUniqueName, expect, getVisibleText, pickFiles, test } from './support';
import { chooseDay } from './support/calendar';
import {
  buildTerms,
  createBuyer,
  createSupplier,
  publishRequest,
  submitOffer,
} from './support/trade';

const TIME_PATTERN = /Today, \d\d:\d\d/;

function getControl(page, role, name) {
  return page.getByRole(role, { name }).filter({ visible: true });
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

async function chooseOption(page, label, option) {
  await getControl(page, 'button', new RegExp(`^${label}(:|$)`)).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
}

async function openSegment(page, name) {
  await getControl(page, 'tab', 'Trade').click();
  await getControl(page, 'tab', name).click();
}

async function fillRequest(page, { title, sector }) {
  await getControl(page, 'textbox', 'Title').fill(title);
  await chooseOption(page, 'Sector', sector);
  await getControl(page, 'textbox', 'Quantity').fill('12000');
  await chooseOption(page, 'Unit', /^metre/i);
  await chooseOption(page, 'Currency', /^USD/);
  await getButton(page, 'Deadline').click();
  await chooseDay(page, 3);
}

async function sendOffer(page, unitPrice) {
  await getButton(page, 'Submit offer').click();
  await getControl(page, 'textbox', 'Unit price').fill(unitPrice);
  await getControl(page, 'textbox', 'Lead time').fill('28');
  await chooseOption(page, 'Incoterm', /^FCA/);
  await getButton(page, 'Send offer').click();
  await expect(page.getByTestId('revision-1')).toBeVisible();
}

async function sendCounter(page, unitPrice) {
  await getButton(page, 'Counter').click();
  await getControl(page, 'textbox', 'Unit price').fill(unitPrice);
  await getButton(page, 'Send new terms').click();
}

async function acceptTerms(page, expectedTotal) {
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('dialog').getByText(expectedTotal)).toBeVisible();
  await page.getByTestId('confirm-button').click();
}

test('acceptance 04: a published request reaches a supplier of its sector', async ({ openApp }) => {
  const [buyer, supplier] = await Promise.all([createBuyer(), createSupplier()]);
  const title = createUniqueName('Denim');
  const supplierPage = await openApp(supplier);
  await openSegment(supplierPage, 'Incoming');
  const buyerPage = await openApp(buyer, { link: 'ortak://new-request' });

  await fillRequest(buyerPage, { title, sector: 'Textiles' });
  await getButton(buyerPage, 'Publish').click();

  const notification = supplierPage.getByTestId('system-notification').filter({ hasText: title });
  await expect(notification).toContainText('New request');
  await expect(getControl(supplierPage, 'button', title)).toBeVisible();
});

test('acceptance 05: an offer makes the request negotiating for its owner', async ({ openApp }) => {
  const [buyer, supplier] = await Promise.all([createBuyer(), createSupplier()]);
  const link = `ortak://requests/${(await publishRequest(buyer)).id}`;
  const buyerPage = await openApp(buyer, { link });
  await expect(getVisibleText(buyerPage, 'Open', { exact: true })).toBeVisible();

  await sendOffer(await openApp(supplier, { link }), '3,35');

  await expect(getVisibleText(buyerPage, 'Negotiating')).toBeVisible();
  await expect(getControl(buyerPage, 'button', supplier.company.name)).toContainText('$3.35');
});

test('acceptance 06: an accepted counter awards the request', async ({ openApp }) => {
  const [buyer, winner, loser] = await Promise.all([
    createBuyer(),
    createSupplier(),
    createSupplier(),
  ]);
  const request = await publishRequest(buyer);
  const offer = await submitOffer(winner, request);
  const otherOffer = await submitOffer(loser, request);
  const buyerPage = await openApp(buyer, { link: `ortak://offers/${offer.id}` });
  const winnerPage = await openApp(winner, { link: `ortak://offers/${offer.id}` });

  await sendCounter(buyerPage, '2.95');
  await acceptTerms(winnerPage, '$35,400');

  await expect(buyerPage.getByTestId('decision')).toContainText('Revision 2 accepted');
  for (const [index, price] of ['$3.35', '$2.95'].entries()) {
    await expect(buyerPage.getByTestId(`revision-${index + 1}`)).toContainText(price);
    await expect(buyerPage.getByTestId(`revision-${index + 1}`)).toContainText(TIME_PATTERN);
  }
  await getControl(buyerPage, 'button', request.title).click();
  await getControl(buyerPage, 'menuitem', 'View the request').click();
  await expect(getVisibleText(buyerPage, 'Awarded')).toBeVisible();
  await expect(buyerPage.getByTestId(`offer-${otherOffer.id}`)).toContainText('Rejected');
});

test('a buyer and two suppliers go from a request to an award', async ({ openApp }) => {
  test.slow();
  const profile = { sectors: ['leather'] };
  const members = await Promise.all([
    createBuyer(),
    createSupplier(profile),
    createSupplier(profile),
  ]);
  const [buyerPage, winnerPage, loserPage] = await Promise.all(members.map(each => openApp(each)));
  const title = createUniqueName('Calfskin');

  await openSegment(buyerPage, 'My requests');
  await getButton(buyerPage, 'New request').click();
  await fillRequest(buyerPage, { title, sector: 'Leather' });
  await expect(getVisibleText(buyerPage, /Goes to \d+ suppliers/)).toBeVisible();
  await getButton(buyerPage, 'Add a file').click();
  await pickFiles(
    getControl(buyerPage, 'menuitem', 'Choose a file'),
    'dev/demo_media/felt_rug.jpg',
  );
  await getButton(buyerPage, 'Publish').click();

  for (const [page, unitPrice] of [
    [winnerPage, '3.35'],
    [loserPage, '3.60'],
  ]) {
    await openSegment(page, 'Incoming');
    await getControl(page, 'button', title).click();
    await expect(getVisibleText(page, 'felt_rug.jpg')).toBeVisible();
    await sendOffer(page, unitPrice);
  }

  await expect(getVisibleText(buyerPage, '2 offers')).toBeVisible();
  await getControl(buyerPage, 'button', members[1].company.name).click();
  await sendCounter(buyerPage, '2.95');
  await sendCounter(winnerPage, '3.05');
  await expect(buyerPage.getByTestId('revision-3')).toContainText('3.4%');
  await acceptTerms(buyerPage, '$36,600');

  await expect(winnerPage.getByTestId('decision')).toContainText('Revision 3 accepted');
  await expect(loserPage.getByTestId('decision')).toContainText('another offer was accepted');
});

test('terms that change during the confirmation are not accepted', async ({ openApp }) => {
  const [buyer, supplier] = await Promise.all([createBuyer(), createSupplier()]);
  const offer = await submitOffer(supplier, await publishRequest(buyer));
  const page = await openApp(buyer, { link: `ortak://offers/${offer.id}` });
  await getButton(page, 'Accept').click();

  const newTerms = buildTerms({ unitPrice: '9', revisionNumber: 1 });
  await supplier.api.post(`/offers/${offer.id}/revisions`, newTerms);
  await page.getByTestId('confirm-button').click();

  await expect(getVisibleText(page, 'The terms have just changed')).toBeVisible();
  await expect(page.getByTestId('revision-2')).toContainText('$9');
});

test('a member without a company creates one and keeps the typed request', async ({ openApp }) => {
  const title = createUniqueName('Tomograph');
  const page = await openApp(await createMember(), { link: 'ortak://new-request' });
  await fillRequest(page, { title, sector: 'Medical' });

  await getButton(page, 'Publish').click();
  await getControl(page, 'textbox', 'Company name').fill(createUniqueName('Klinik'));
  await getButton(page, 'Create company').click();
  await expect(getVisibleText(page, 'so you need one to publish')).toHaveCount(0);
  await getButton(page, 'Publish').click();

  await expect(getControl(page, 'heading', title)).toBeVisible();
});

test('a request from a product is prefilled and names its supplier', async ({ openApp }) => {
  const [buyer, supplier] = await Promise.all([createBuyer(), createSupplier()]);
  const page = await openApp(buyer, { link: `ortak://products/${supplier.product.id}` });

  await getButton(page, 'Request an offer').click();

  await expect(getControl(page, 'textbox', 'Title')).toHaveValue(supplier.product.title);
  await expect(getVisibleText(page, `${supplier.company.name} will receive it.`)).toBeVisible();
});

test('a request is extended, closed and repeated', async ({ openApp }) => {
  const buyer = await createBuyer();
  const deadline = addDays(Date.now(), 1);
  const request = await publishRequest(buyer, { sector: 'software', deadline });
  const page = await openApp(buyer, { link: `ortak://requests/${request.id}` });
  const chooseAction = async name => {
    await getButton(page, 'More actions').click();
    await getControl(page, 'menuitem', name).click();
  };

  await chooseAction('Extend the deadline');
  await chooseDay(page, 2);
  await expect(getVisibleText(page, 'Deadline extended')).toBeVisible();
  await chooseAction('Close the request');
  await page.getByTestId('confirm-button').click();
  await expect(getVisibleText(page, 'Closed', { exact: true })).toBeVisible();
  await chooseAction('Repeat as a draft');

  await expect(getControl(page, 'textbox', 'Title')).toHaveValue(request.title);
});
