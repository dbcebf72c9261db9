import { callAudio, callAudioState } from './callAudio';
import { components } from './components';
import { files, sharing } from './files';
import { links, openLink } from './links';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { localStreams, peerConnections, rtc } from './rtc';
import { clipboard, device, location, network, storage, tokenStore } from './system';
import { voicePlayer, voiceRecorder } from './voice';

/**
 * Creates the Platform of the browser preview. It also defines `window.ortakPreview`, through
 * which browser tests open an `ortak://` link and inspect a call.
 *
 * @returns {import('../../../src/platform/types').Platform}
 */
export function createBrowserPlatform({ apiUrl }) {
  window.ortakPreview = { openLink, peerConnections, localStreams, callAudioState };

  return {
    apiUrl,
    tokenStore,
    storage,
    network,
    device,
    permissions,
    location,
    pickers,
    files,
    sharing,
    clipboard,
    notifications,
    links,
    voiceRecorder,
    voicePlayer,
    rtc,
    callAudio,
    components,
  };
}
