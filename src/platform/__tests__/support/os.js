import { Platform } from 'react-native';

afterEach(() => {
  Platform.OS = 'ios';
});

export function runOnAndroid({ apiLevel = 35 } = {}) {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
