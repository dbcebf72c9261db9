import Config from 'react-native-config';

import { parseApiUrl } from './apiUrl';
import { callAudio } from './callAudio';
import { clipboard } from './clipboard';
import { device } from './device';
import { files } from './files';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { rtc } from './rtc';
import { sharing } from './sharing';
import { storage } from './storage';
import { tokenStore } from './tokenStore';
import { components } from './views';
import { voicePlayer } from './voicePlayer';
import { voiceRecorder } from './voiceRecorder';

/** @type {import('./types').Platform} */
export const nativePlatform = {
  apiUrl: parseApiUrl(Config.API_URL, { allowHttp: __DEV__ }),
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
  notifications: createNotifications(),
  links,
  voiceRecorder,
  voicePlayer,
  rtc,
  callAudio,
  components,
};
