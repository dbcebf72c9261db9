import { useState } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './runtime';

/** @param {{platform: import('./platform/types').Platform}} props */
export default function App({ platform }) {
  const [runtime] = useState(() => createRuntime(platform));
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}
