import { createMember, getTranslator, openLink } from '../../../e2e/support';
import { CALL_PERMISSIONS, createContact, pressCallControl } from '../../../e2e/support/calls';

const PEER = { name: 'Elif Yılmaz', title: 'İhracat müdürü', city: 'Bursa', language: 'en' };
const translateForPeer = getTranslator(PEER.language);

async function openCallLog({ page, t }) {
  await page.getByRole('tab', { name: t('navigation.tabs.Messages') }).click();
  await page.getByText(t('messaging.segments.calls'), { exact: true }).click();
}

function pressCallButton(page, t, kind) {
  return page.getByRole('button', { name: t(`calls.start.${kind}`), exact: true }).click();
}

async function placeCall({ page, t, api }, kind) {
  const peer = await createContact(api, PEER);
  await page.getByRole('tab').first().waitFor();
  await openLink(page, `ortak://chats/${peer.id}`);
  await pressCallButton(page, t, kind);
  return peer;
}

async function placeCallToOpenApp(scene, kind) {
  return scene.openApp(await placeCall(scene, kind), { permissions: CALL_PERMISSIONS });
}

async function connectCall(scene, kind) {
  const peerPage = await placeCallToOpenApp(scene, kind);
  await pressCallControl(peerPage, translateForPeer('calls.controls.accept'));
  await scene.page.getByRole('timer').waitFor();
  return peerPage;
}

function defineCallScene(name, prepare, permissions = CALL_PERMISSIONS) {
  return { name, member: createMember, permissions, prepare, loadsPerLanguage: false };
}

export default [
  { name: 'log', member: 'aigerim@example.com', prepare: openCallLog },
  { name: 'log-empty', member: createMember, prepare: openCallLog },
  {
    name: 'contact-card',
    member: createMember,
    link: async ({ api }) => `ortak://users/${(await createContact(api, PEER)).id}`,
  },
  {
    name: 'needs-contact',
    member: createMember,
    link: async () => `ortak://users/${(await createMember(PEER)).id}`,
    async prepare({ page, t }) {
      await pressCallButton(page, t, 'voice');
      await page.getByTestId('confirm-button').waitFor();
    },
  },
  defineCallScene('outgoing', async scene => {
    await placeCall(scene, 'video');
    await scene.page.getByText(scene.t('calls.phases.outgoing')).waitFor();
  }),
  defineCallScene('incoming', async ({ page, api, openApp }) => {
    const { id } = await api.get('/users/me');
    const peerPage = await openApp(await createContact(api, PEER), {
      link: `ortak://chats/${id}`,
      permissions: CALL_PERMISSIONS,
    });
    await pressCallButton(peerPage, translateForPeer, 'video');
    await page.getByTestId('call-screen').waitFor();
  }),
  defineCallScene('video', async scene => {
    const peerPage = await connectCall(scene, 'video');
    await pressCallControl(peerPage, translateForPeer('calls.controls.mute'));
    await scene.page.getByText(scene.t('calls.peerMuted')).waitFor();
  }),
  defineCallScene(
    'camera-denied',
    async scene => {
      await connectCall(scene, 'voice');
      await pressCallControl(scene.page, scene.t('calls.controls.speaker'));
      await pressCallControl(scene.page, scene.t('calls.controls.camera'));
      await scene.page.getByText(scene.t('common.openSettings')).waitFor();
    },
    ['microphone'],
  ),
  defineCallScene(
    'microphone-denied',
    async scene => {
      await placeCall(scene, 'voice');
      await scene.page.getByText(scene.t('common.openSettings')).waitFor();
    },
    [],
  ),
  defineCallScene('minimised', async scene => {
    await connectCall(scene, 'voice');
    await pressCallControl(scene.page, scene.t('calls.minimise'));
  }),
  defineCallScene('declined', async scene => {
    const peerPage = await placeCallToOpenApp(scene, 'voice');
    await pressCallControl(peerPage, translateForPeer('calls.controls.decline'));
    await scene.page.getByText(scene.t('calls.endReasons.declined')).waitFor();
  }),
];
