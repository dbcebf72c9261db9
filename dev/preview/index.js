import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import App from '../../src/App';
import { i18n } from '../../src/i18n';
import { createBrowserPlatform } from './platform';

const platform = createBrowserPlatform(window.previewSettings);

// Screenshots switch the language of a loaded page.
window.ortakPreview.changeLanguage = async language => {
  await i18n.changeLanguage(language);
};

/** `app.html#accessToken=…&refreshToken=…` starts as a fresh installation that holds the tokens. */
async function storeTokensFromUrl() {
  const { accessToken, refreshToken } = Object.fromEntries(
    new URLSearchParams(window.location.hash.slice(1)),
  );
  if (accessToken) {
    window.history.replaceState(null, '', window.location.pathname + window.location.search);
    window.localStorage.clear();
    await platform.tokenStore.setTokens({ accessToken, refreshToken });
  }
}

async function startApp() {
  await storeTokensFromUrl();
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: { platform },
    rootTag: document.getElementById('root'),
  });
}

startApp();
