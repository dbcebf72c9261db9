import Clipboard from '@react-native-clipboard/clipboard';

import { withPlatformErrors } from './PlatformError';

export const clipboard = withPlatformErrors({
  copyText: async text => Clipboard.setString(text),
});
