import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { nativePlatform } from './src/platform/nativePlatform';

// Created here, so that the notification handlers also exist when Android starts no screen.
const app = <App platform={nativePlatform} />;

function Root() {
  return app;
}

AppRegistry.registerComponent(appName, () => Root);
