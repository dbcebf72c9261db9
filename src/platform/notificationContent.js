import { Platform } from 'react-native';

import { lightColors } from '../theme/colors';

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

/** The Android options that all of the app's notifications share. */
export const ANDROID_NOTIFICATION_OPTIONS = {
  smallIcon: 'ic_notification',
  color: lightColors.primary,
  pressAction: { id: 'default' },
};

/** On Android, Notifee reads a title and a body as HTML, and members' text must stay text. */
export function escapeNotificationText(text) {
  return Platform.OS === 'android'
    ? text?.replace(/[&<>\n]/g, character => HTML_ESCAPES[character])
    : text;
}
