import path from 'node:path';

import { createMember, pickFiles } from '../../../e2e/support';
import { sendMessages } from '../../../e2e/support/messaging';

const BUYER = 'aigerim@example.com';
const PHOTO_PATH = path.join(__dirname, '../../demo_media/denim_fabric.jpg');

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function openMessagesTab({ page, t }) {
  return page.getByRole('tab', { name: t('navigation.tabs.Messages') }).click();
}

function linkToDemoChat(name) {
  return async ({ api }) => {
    const { items } = await api.get('/conversations', { q: name });
    return `ortak://chats/${items[0].peer.id}`;
  };
}

async function linkToNewChat() {
  const peer = await createMember({ name: 'Rəşad Məmmədov', title: 'Gömrük brokeri' });
  return `ortak://chats/${peer.id}`;
}

async function linkToBlockedChat({ api }) {
  const peer = await createMember({ name: 'Kerem Demir', language: 'tr' });
  await sendMessages(peer, await api.get('/users/me'), ['Adresinizi yazar mısınız?']);
  await api.put(`/blocks/${peer.id}`);
  return `ortak://chats/${peer.id}`;
}

async function sendText({ page, t }, text) {
  await page.getByRole('textbox').fill(text);
  await pressButton(page, t('messaging.send'));
}

export default [
  { name: 'list', member: BUYER, prepare: openMessagesTab },
  { name: 'list-empty', member: createMember, prepare: openMessagesTab },
  {
    name: 'new-conversation',
    member: BUYER,
    async prepare({ page, t }) {
      await openMessagesTab({ page, t });
      await pressButton(page, t('messaging.newConversation.title'));
    },
  },
  {
    name: 'chat',
    member: BUYER,
    link: linkToDemoChat('Elif'),
    height: 1100,
    prepare: ({ page, t }) => pressButton(page, t('translation.show')),
  },
  {
    name: 'product-picker',
    member: BUYER,
    link: linkToDemoChat('Elif'),
    async prepare({ page, t }) {
      await pressButton(page, t('messaging.attach.title'));
      await page.getByRole('menuitem', { name: 'Bursa Tekstil' }).click();
      await page.getByText(t('messaging.productPicker.title')).waitFor();
    },
  },
  { name: 'chat-offer', member: BUYER, link: linkToDemoChat('Dilnoza') },
  {
    name: 'chat-offline',
    member: BUYER,
    link: linkToDemoChat('Kerem'),
    async prepare({ page, t }) {
      await page.getByTestId('message-bubble').first().waitFor();
      await page.context().setOffline(true);
      await sendText({ page, t }, 'Спасибо! Посмотрю сегодня.');
    },
  },
  { name: 'chat-empty', member: createMember, link: linkToNewChat },
  { name: 'chat-blocked', member: createMember, link: linkToBlockedChat },
  {
    name: 'chat-attachments',
    member: createMember,
    link: linkToNewChat,
    async prepare({ page, t }) {
      await pressButton(page, t('messaging.attach.title'));
      await pickFiles(page.getByRole('menuitem').first(), [PHOTO_PATH]);
      await page.getByRole('textbox').fill('Lacivert topumuz bu.');
    },
  },
  {
    name: 'chat-voice-note',
    member: createMember,
    link: linkToNewChat,
    permissions: ['microphone'],
    isLoading: true,
    async prepare({ page, t }) {
      await pressButton(page, t('messaging.voice.record'));
      await page.getByText('0:02').waitFor();
      await pressButton(page, t('messaging.send'));
      await page.getByTestId('message-bubble').getByLabel(t('messaging.status.sent')).waitFor();
      await pressButton(page, t('messaging.voice.record'));
      await page.getByText('0:01').waitFor();
    },
  },
  {
    name: 'chat-failed',
    member: createMember,
    link: linkToNewChat,
    async prepare({ page, t }) {
      await sendText({ page, t }, 'Salam!');
      await page.getByTestId('message-bubble').getByLabel(t('messaging.status.sent')).waitFor();
      await page.route('**/media', route =>
        route.fulfill({ status: 422, json: { code: 'damaged_file' } }),
      );
      await pressButton(page, t('messaging.attach.title'));
      await pickFiles(page.getByRole('menuitem').first(), [PHOTO_PATH]);
      await pressButton(page, t('messaging.send'));
      await page.getByText(t('messaging.retry'), { exact: true }).waitFor();
    },
  },
];
