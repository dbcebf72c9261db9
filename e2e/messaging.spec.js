import path from 'node:path';

import { createMember, expect, getTranslator, getVisibleText, pickFiles, test } from './support';
import { createCompany, createProduct } from './support/companies';
import { sendMessages } from './support/messaging';
import { createBuyer, createSupplier, publishRequest, submitOffer } from './support/trade';

const PHOTO_PATH = path.join(__dirname, '../dev/demo_media/denim_fabric.jpg');
const MICROPHONE = { permissions: ['microphone'] };

const t = getTranslator('en');

function linkToChat(member) {
  return { link: `ortak://chats/${member.id}` };
}

function getBubbles(page) {
  return page.getByTestId('message-bubble');
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getComposer(page, translate = t) {
  return page.getByRole('textbox', { name: translate('messaging.composerLabel'), exact: true });
}

async function sendText(page, text, translate = t) {
  await getComposer(page, translate).fill(text);
  await getButton(page, translate('messaging.send')).click();
}

async function scrollUpTo(page, target) {
  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(target).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

function createPair() {
  return Promise.all([createMember(), createMember()]);
}

test('acceptance 07: a Russian reader translates a Turkish text, or keeps the original when the translator is unreachable', async ({
  openApp,
  setGatewayFailing,
}) => {
  const [tr, ru] = [getTranslator('tr'), getTranslator('ru')];
  const sender = await createMember({ language: 'tr' });
  const reader = await createMember({ language: 'ru' });
  const senderPage = await openApp(sender, linkToChat(reader));
  const readerPage = await openApp(reader, linkToChat(sender));

  await sendText(senderPage, 'Numuneyi yarın gönderebiliriz.', tr);
  await getButton(readerPage, ru('translation.show')).click();
  await expect(getBubbles(readerPage)).toContainText(['Можем отправить образец завтра.']);

  await setGatewayFailing('translator');
  await sendText(senderPage, 'Adresinizi yazar mısınız?', tr);
  await getButton(readerPage, ru('translation.show')).click();
  const failedBubble = getBubbles(readerPage).filter({ hasText: 'Adresinizi yazar mısınız?' });
  await expect(failedBubble).toContainText(ru('translation.unavailable'));
});

test('acceptance 09: a message written in airplane mode shows sending, then sent once the connection returns', async ({
  openApp,
}) => {
  const [sender, recipient] = await createPair();
  const page = await openApp(sender, linkToChat(recipient));
  await expect(page.getByText(t('messaging.emptyChat.title'))).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(t('messaging.offline'))).toBeVisible();
  await sendText(page, 'Sending the address now.');
  await expect(getBubbles(page)).toContainText([t('messaging.status.sending')]);

  await page.context().setOffline(false);
  await expect(getBubbles(page).getByLabel(t('messaging.status.sent'))).toBeVisible();
  const history = await recipient.api.get(`/conversations/${sender.id}/messages`);
  expect(history.items.map(message => message.text)).toEqual(['Sending the address now.']);
});

test('messages that arrive while the reader is disconnected appear once and in order', async ({
  openApp,
}) => {
  const [sender, reader] = await createPair();
  await sendMessages(sender, reader, ['Before']);
  const page = await openApp(reader, linkToChat(sender));
  await expect(getBubbles(page)).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(page.getByText(t('messaging.offline'))).toBeVisible();
  await sendMessages(sender, reader, ['First', 'Second', 'Third']);
  await page.context().setOffline(false);

  await expect(getBubbles(page)).toHaveText([/^Before/, /^First/, /^Second/, /^Third/]);
});

test('a message outside its chat notifies, and opening it shows the sender a read mark', async ({
  openApp,
}) => {
  const [sender, reader] = await createPair();
  const readerPage = await openApp(reader);
  await readerPage.getByRole('tab', { name: t('navigation.tabs.Messages') }).click();
  await expect(readerPage.getByText(t('messaging.empty.title'))).toBeVisible();
  const senderPage = await openApp(sender, linkToChat(reader));

  await sendText(senderPage, 'Is the sample ready?');
  await expect(readerPage.getByLabel(t('messaging.unreadCount', { count: 1 }))).toBeVisible();
  await readerPage.getByTestId('system-notification').click();

  await expect(getBubbles(senderPage).getByLabel(t('messaging.status.read'))).toBeVisible();
});

test('the reader sees that the other member is typing', async ({ openApp }) => {
  const [sender, reader] = await createPair();
  await sendMessages(sender, reader, ['Hello']);
  const readerPage = await openApp(reader, linkToChat(sender));
  const senderPage = await openApp(sender, linkToChat(reader));

  await expect(async () => {
    await getComposer(senderPage).press('a');
    await expect(readerPage.getByText(t('messaging.typing'))).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a photo with a caption reaches the reader and opens full screen', async ({ openApp }) => {
  const [sender, reader] = await createPair();
  const senderPage = await openApp(sender, linkToChat(reader));
  const readerPage = await openApp(reader, linkToChat(sender));

  await getButton(senderPage, t('messaging.attach.title')).click();
  const libraryItem = senderPage.getByRole('menuitem', { name: t('common.uploads.choosePhoto') });
  await pickFiles(libraryItem, [PHOTO_PATH]);
  await expect(senderPage.getByLabel('Remove: denim_fabric.jpg')).toBeVisible();
  await sendText(senderPage, 'The navy roll');

  await expect(getBubbles(readerPage)).toContainText(['The navy roll']);
  await getButton(readerPage, t('messaging.openPhoto')).click();
  await expect(readerPage.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a recorded voice note plays for the reader', async ({ openApp }) => {
  const [sender, reader] = await createPair();
  const senderPage = await openApp(sender, { ...linkToChat(reader), ...MICROPHONE });
  const readerPage = await openApp(reader, linkToChat(sender));

  await getButton(senderPage, t('messaging.voice.record')).click();
  await expect(getVisibleText(senderPage, /^0:0[3-9]$/)).toBeVisible();
  await getButton(senderPage, t('messaging.send')).click();

  await getButton(readerPage, t('messaging.voice.play')).click();
  await expect(readerPage.getByRole('progressbar', { name: 'Voice note' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
});

test('Contact seller sends the product with the first message', async ({ openApp }) => {
  const [buyer, seller] = await createPair();
  await createCompany(seller);
  const product = await createProduct(seller);
  const page = await openApp(buyer, { link: `ortak://products/${product.id}` });

  await getButton(page, t('products.contactSeller')).click();
  await sendText(page, 'Can you send a sample?');

  await expect(getBubbles(page).getByLabel(t('messaging.status.sent'))).toBeVisible();
  await expect(getBubbles(page)).toContainText([product.title]);
});

test('Message on an offer thread sends the offer with its terms', async ({ openApp }) => {
  const [buyer, supplier] = await Promise.all([createBuyer(), createSupplier()]);
  const request = await publishRequest(buyer, { preferredCompanyId: supplier.company.id });
  const offer = await submitOffer(supplier, request, { unitPrice: '3.35' });
  const page = await openApp(buyer, { link: `ortak://offers/${offer.id}` });

  await getButton(page, t('trade.thread.message', { name: supplier.name })).click();
  await sendText(page, 'Is the price final?');

  await expect(getBubbles(page).getByLabel(t('messaging.status.sent'))).toBeVisible();
  await expect(getBubbles(page)).toContainText(['$3.35 / m']);
});

test('a seller attaches a product of their own company', async ({ openApp }) => {
  const [seller, buyer] = await createPair();
  await createCompany(seller);
  const product = await createProduct(seller);
  const page = await openApp(seller, linkToChat(buyer));

  await getButton(page, t('messaging.attach.title')).click();
  await page.getByRole('menuitem', { name: t('messaging.types.product') }).click();
  await page.getByRole('button', { name: product.title }).click();
  await sendText(page, 'New in our range');

  await expect(getBubbles(page).getByLabel(t('messaging.status.sent'))).toBeVisible();
  await expect(getBubbles(page)).toContainText([product.title]);
});

test('the translation of the last message stays in view in a full chat', async ({ openApp }) => {
  const [sender, reader] = await createPair();
  await sendMessages(sender, reader, [...Array(15).fill('12.500'), 'Adresinizi yazar mısınız?']);
  const page = await openApp(reader, linkToChat(sender));

  await getButton(page, t('translation.show')).click();

  await expect(getButton(page, t('translation.hide'))).toBeInViewport({ ratio: 1 });
});

test('a bubble that grows does not pull a reader who scrolled up to the end', async ({
  openApp,
}) => {
  const [sender, reader] = await createPair();
  await sendMessages(sender, reader, ['Adresinizi yazar mısınız?', ...Array(24).fill('12.500')]);
  const page = await openApp(reader, linkToChat(sender));
  await expect(getBubbles(page).last()).toBeInViewport();
  await scrollUpTo(page, getButton(page, t('translation.show')));

  await getButton(page, t('translation.show')).click();

  await expect(getButton(page, t('translation.hide'))).toBeInViewport();
  await expect(getButton(page, t('messaging.scrollToLatest'))).toBeVisible();
});

test('a member found by search can be written to', async ({ openApp }) => {
  const [sender, recipient] = await createPair();
  const page = await openApp(sender);
  await page.getByRole('tab', { name: t('navigation.tabs.Messages') }).click();

  await getButton(page, t('messaging.newConversation.title')).first().click();
  await page.getByRole('searchbox').last().fill(recipient.name);
  await getVisibleText(page, recipient.name).click();
  await sendText(page, 'Good morning');
  await getButton(page, t('common.back')).click();

  await expect(page.getByRole('button', { name: recipient.name })).toContainText('Good morning');
});

test('an older page loads without moving the messages in view', async ({ openApp }) => {
  const [sender, reader] = await createPair();
  const texts = Array.from({ length: 70 }, (_, index) => `Line ${index + 1}.`);
  await sendMessages(sender, reader, texts);
  let olderPageRoute;
  const page = await openApp(reader, {
    ...linkToChat(sender),
    beforeLoad: newPage =>
      newPage.route(/messages\?cursor=41/, route => {
        olderPageRoute = route;
      }),
  });
  await expect(getBubbles(page).getByText('Line 70.')).toBeInViewport();
  const oldestLoaded = getBubbles(page).getByText('Line 41.');
  await scrollUpTo(page, oldestLoaded);
  const { y: expectedTop } = await oldestLoaded.boundingBox();

  await expect.poll(() => olderPageRoute).toBeDefined();
  await olderPageRoute.continue();

  await expect(getBubbles(page).getByText('Line 40.')).toBeAttached();
  await expect.poll(async () => (await oldestLoaded.boundingBox()).y).toBeCloseTo(expectedTop, -1);
});
