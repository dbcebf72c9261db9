import { createMember, expect, getVisibleText, test } from './support';
import {
  CALL_PERMISSIONS,
  createContact,
  getCallStats,
  listLiveTrackKinds,
  pressCallControl,
} from './support/calls';

const RING_TIMEOUT_MS = 45_000;
/** The fake microphone beeps every second. */
const LISTENING_SECONDS = 2;
const SILENT_ENERGY = 1e-6;

const getCallScreen = page => page.getByTestId('call-screen');
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openChat(openApp, member, peer, permissions = CALL_PERMISSIONS) {
  const page = await openApp(member, { link: `ortak://chats/${peer.id}`, permissions });
  await expect(page.getByRole('button', { name: 'Video call', exact: true })).toBeVisible();
  return page;
}

/** Opens the caller's app on the chat, and the callee's on Discover. */
async function openBothApps(openApp, callerPermissions) {
  const caller = await createMember({ name: 'Elif Yılmaz' });
  const callee = await createContact(caller.api, { name: 'Aigerim Saparova' });
  const [callerPage, calleePage] = await Promise.all([
    openChat(openApp, caller, callee, callerPermissions),
    openApp(callee, { permissions: CALL_PERMISSIONS }),
  ]);
  return { callee, callerPage, calleePage, pages: [callerPage, calleePage] };
}

async function connectCall(openApp, buttonName) {
  const apps = await openBothApps(openApp);
  await pressButton(apps.callerPage, buttonName);
  await pressCallControl(apps.calleePage, 'Accept');
  for (const page of apps.pages) {
    await expect(page.getByRole('timer')).toBeVisible();
  }
  return apps;
}

async function expectIncrease(page, statName, amount) {
  const getStat = async () => (await getCallStats(page))[statName];
  const initialValue = await getStat();
  await expect.poll(getStat).toBeGreaterThan(initialValue + amount);
}

async function measureReceivedEnergy(page) {
  const initialEnergy = (await getCallStats(page)).audioEnergy;
  await expectIncrease(page, 'audioSeconds', LISTENING_SECONDS);
  return (await getCallStats(page)).audioEnergy - initialEnergy;
}

async function openCallLog(page) {
  await page.getByRole('tab', { name: 'Messages' }).click();
  await getVisibleText(page, 'Calls', { exact: true }).click();
}

test('acceptance 08: the call log shows a declined call, and a missed one after 45 s', async ({
  openApp,
}) => {
  const { callerPage, calleePage } = await openBothApps(openApp);
  await openCallLog(calleePage);

  await pressButton(callerPage, 'Video call');
  await pressCallControl(calleePage, 'Decline');

  await expect(getCallScreen(callerPage)).toContainText('Call declined');
  await expect(getVisibleText(calleePage, 'Declined video call')).toBeVisible();

  const startTime = Date.now();
  await pressCallControl(callerPage, 'Call again');
  await expect(getCallScreen(calleePage)).toContainText('Incoming video call');

  await expect(getCallScreen(calleePage)).toBeHidden({ timeout: RING_TIMEOUT_MS + 15_000 });
  expect(Date.now() - startTime).toBeGreaterThanOrEqual(RING_TIMEOUT_MS);
  await expect(calleePage.getByTestId('system-notification')).toContainText('Missed video call');
  await expect(
    calleePage.getByRole('button', { name: /Missed video call.*Incoming/ }),
  ).toBeVisible();
  await pressCallControl(callerPage, 'Close');
  await expect(getVisibleText(callerPage, 'Unanswered video call')).toBeVisible();
  expect(await listLiveTrackKinds(callerPage)).toEqual([]);
});

test('acceptance 11: a denied camera shows a settings link, and the call goes ahead', async ({
  openApp,
}) => {
  const { callerPage, calleePage } = await openBothApps(openApp, ['microphone']);

  await pressButton(callerPage, 'Video call');

  await expect(getCallScreen(callerPage)).toContainText('Camera access is off');
  await callerPage.getByText('Open settings').click();
  await expect(callerPage.getByTestId('system-notice')).toContainText('Settings opened');
  await pressCallControl(calleePage, 'Accept');
  await expect(callerPage.getByTestId('remote-video')).toBeVisible();
  await expectIncrease(callerPage, 'decodedFrameCount', 5);
});

test('a video call carries audio and video both ways until it is hung up', async ({ openApp }) => {
  const { callerPage, calleePage, pages } = await connectCall(openApp, 'Video call');

  for (const page of pages) {
    await expectIncrease(page, 'audioBytes', 1000);
    await expectIncrease(page, 'decodedFrameCount', 5);
  }
  await pressCallControl(calleePage, 'End');

  for (const page of pages) {
    await expect(getCallScreen(page)).toBeHidden();
    expect(await listLiveTrackKinds(page)).toEqual([]);
    expect(await page.evaluate(() => window.ortakPreview.peerConnections[0].connectionState)).toBe(
      'closed',
    );
  }
  await expect(callerPage.getByTestId('message-bubble')).toContainText(/Video call.*\d s/);
});

test('mute silences what the other member receives', async ({ openApp }) => {
  const { callerPage, calleePage } = await connectCall(openApp, 'Voice call');
  await expectIncrease(calleePage, 'audioEnergy', SILENT_ENERGY);

  await pressCallControl(callerPage, 'Mute');

  await expect(getCallScreen(calleePage)).toContainText('Their microphone is off');
  await expect.poll(() => measureReceivedEnergy(calleePage)).toBeLessThan(SILENT_ENERGY);
  await pressCallControl(callerPage, 'Mute');
  await expectIncrease(calleePage, 'audioEnergy', SILENT_ENERGY);
});

test('either member can turn the camera on and off in a voice call', async ({ openApp }) => {
  const { pages } = await connectCall(openApp, 'Voice call');

  for (const [sender, receiver] of [pages, pages.toReversed()]) {
    await pressCallControl(sender, 'Camera');
    await expect(receiver.getByTestId('remote-video')).toBeVisible();
    await expectIncrease(receiver, 'decodedFrameCount', 5);

    await pressCallControl(sender, 'Camera');
    await expect(receiver.getByTestId('remote-video')).toBeHidden();
    await expect.poll(() => listLiveTrackKinds(sender)).toEqual(['audio']);
  }
});

test('a change of network restarts ICE and keeps the audio', async ({ openApp }) => {
  const { callerPage, calleePage } = await connectCall(openApp, 'Voice call');
  const { iceUsername } = await getCallStats(callerPage);

  await calleePage.context().setOffline(true);
  await expect(calleePage.getByText('You are offline').first()).toBeAttached();
  await calleePage.context().setOffline(false);

  await expect.poll(async () => (await getCallStats(callerPage)).iceUsername).not.toBe(iceUsername);
  await expectIncrease(callerPage, 'audioBytes', 1000);
  await expect(callerPage.getByRole('timer')).toBeVisible();
});

test('an answer on one device stops the ringing on the other', async ({ openApp }) => {
  const { callee, callerPage, calleePage } = await openBothApps(openApp);
  const secondPage = await openApp(callee);
  await pressButton(callerPage, 'Voice call');
  await expect(getCallScreen(secondPage)).toBeVisible();

  await pressCallControl(calleePage, 'Accept');

  await expect(getCallScreen(secondPage)).toBeHidden();
  expect(await secondPage.evaluate(() => window.ortakPreview.callAudioState.tone)).toBeNull();
  await expect(callerPage.getByRole('timer')).toBeVisible();
});

test('a call entry in the chat calls the other member again', async ({ openApp }) => {
  const { callerPage, calleePage } = await openBothApps(openApp);
  await pressButton(callerPage, 'Voice call');
  await pressCallControl(calleePage, 'Decline');
  await pressCallControl(callerPage, 'Close');

  await callerPage.getByRole('button', { name: /Declined voice call/ }).click();

  await expect(getCallScreen(calleePage)).toContainText('Incoming voice call');
});

test("the call button on a stranger's card says why and offers Connect", async ({ openApp }) => {
  const [member, stranger] = await Promise.all([createMember(), createMember()]);
  const page = await openApp(member, { link: `ortak://users/${stranger.id}` });

  await pressButton(page, 'Voice call');
  await expect(page.getByText('You can call your connections')).toBeVisible();
  await page.getByTestId('confirm-button').click();

  await expect
    .poll(async () => (await stranger.api.get(`/users/${member.id}`)).connectionState)
    .toBe('received');
});
