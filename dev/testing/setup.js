import '@shopify/flash-list/jestSetup';
// The library's own clean-up yields to the event loop first, where timers update a mounted tree.
import '@testing-library/react-native/dont-cleanup-after-each';
import { configure } from '@testing-library/react-native';

import { stopTestRuntimes } from './runtime';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With a cold cache, a screen's modules are transformed while a query waits for it.
configure({ asyncUtilTimeout: 30_000 });

afterEach(stopTestRuntimes);
