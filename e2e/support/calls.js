import { createMember } from './members';
import { connectMembers } from './network';

export const CALL_PERMISSIONS = ['camera', 'microphone'];

/** Creates a member with `values` who has an accepted connection with the owner of `api`. */
export async function createContact(api, values) {
  const contact = await createMember(values);
  await connectMembers({ ...(await api.get('/users/me')), api }, contact);
  return contact;
}

/** Presses a button or a switch of the call screen. */
export function pressCallControl(page, label) {
  return page.getByTestId('call-screen').getByLabel(label, { exact: true }).click();
}

/** Resolves what the page's latest peer connection has received, and its ICE username. */
export function getCallStats(page) {
  return page.evaluate(async () => {
    const stats = await window.ortakPreview.peerConnections.at(-1).getStats();
    const reports = [...stats.values()];
    const findInbound = kind =>
      reports.find(report => report.type === 'inbound-rtp' && report.kind === kind);
    const transport = reports.find(report => report.type === 'transport');
    return {
      audioBytes: findInbound('audio')?.bytesReceived ?? 0,
      audioEnergy: findInbound('audio')?.totalAudioEnergy ?? 0,
      audioSeconds: findInbound('audio')?.totalSamplesDuration ?? 0,
      decodedFrameCount: findInbound('video')?.framesDecoded ?? 0,
      iceUsername: transport?.iceLocalUsernameFragment,
    };
  });
}

/** Resolves the kinds of the tracks that the page has captured and not released. */
export function listLiveTrackKinds(page) {
  return page.evaluate(() =>
    window.ortakPreview.localStreams
      .flatMap(stream => stream.getTracks())
      .filter(track => track.readyState === 'live')
      .map(track => track.kind),
  );
}
