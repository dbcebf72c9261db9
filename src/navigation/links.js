import { getStateFromPath, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { MEMBER_ROUTES } from './routes';

const LINK_PREFIX = 'ortak://';

const LINK_CONFIG = {
  screens: Object.fromEntries(
    MEMBER_ROUTES.filter(route => route.path).map(route => [route.name, route.path]),
  ),
};

/** Returns the link that opens a route: `createLink('Showcase', {companyId})`. */
export function createLink(routeName, params = {}) {
  const path = LINK_CONFIG.screens[routeName];
  return LINK_PREFIX + path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
}

/** Returns the route `{name, params}` that `url` opens, or null for any other text. */
export function parseLink(url) {
  if (!url.startsWith(LINK_PREFIX)) {
    return null;
  }
  // Links come from outside the app, so a query string must not set a screen's other params.
  const [path] = url.slice(LINK_PREFIX.length).split(/[?#]/);
  const route = /^[\w/-]+$/.test(path) && getStateFromPath(path, LINK_CONFIG)?.routes[0];
  return route ? { name: route.name, params: route.params } : null;
}

/** Returns whether the top screen of the stack's `navigationState` is the one that `url` opens. */
export function isLinkShown(url, navigationState) {
  const { name, params } = navigationState.routes[navigationState.index];
  return name in LINK_CONFIG.screens && createLink(name, params) === url;
}

/** Returns `openLink(url)`, which shows the link's screen and returns false for a foreign link. */
export function useOpenLink() {
  const navigation = useNavigation();
  return useCallback(
    url => {
      const route = parseLink(url);
      if (route) {
        navigation.dispatch(state =>
          isLinkShown(url, state)
            ? StackActions.popTo(route.name, route.params, { merge: true })
            : StackActions.push(route.name, route.params),
        );
      }
      return route !== null;
    },
    [navigation],
  );
}
