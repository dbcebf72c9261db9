import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '../../src/AppProviders';
import { AccountGate } from '../../src/navigation/AccountGate';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { MEMBER_ROUTES } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/tabs';
import { createTestRuntime } from './runtime';

const Stack = createNativeStackNavigator();

async function renderTree(createTree, options) {
  const runtime = await createTestRuntime(options);
  const { platform, server } = runtime;
  const navigation = createNavigationContainerRef();
  const view = render(<AppProviders runtime={runtime}>{createTree(navigation)}</AppProviders>);
  await waitFor(() => expect(screen.queryByTestId('launch-view')).not.toBeOnTheScreen());

  return {
    ...runtime,
    navigation,
    setOnline: isOnline => act(async () => platform.simulate.setOnline(isOnline)),

    /** Closes the app and starts it again on the same device. */
    async restart() {
      view.unmount();
      await runtime.stop();
      return renderTree(createTree, { account: null, platform, server });
    },
  };
}

/**
 * Renders the whole app, signed in unless `account` is null. Resolves the runtime with `account`,
 * `server`, `navigation`, `setOnline` and `restart`.
 *
 * @param {import('./runtime').RuntimeOptions & {initialState?: object}} [options]
 */
export function renderApp({ initialState, ...options } = {}) {
  return renderTree(ref => <RootNavigator ref={ref} initialState={initialState} />, options);
}

/** Renders the whole app at a tab, or at a screen above the tabs. Also takes `params`. */
export function renderScreen(name, { params, ...options } = {}) {
  const route = { name, params };
  const routes = TABS.some(tab => tab.name === name)
    ? [{ name: 'Tabs', state: { routes: [route] } }]
    : [{ name: 'Tabs' }, route];
  return renderApp({ ...options, initialState: { routes } });
}

/** Renders `element` as a screen of its own, from which it can navigate to the member's screens. */
export function renderComponent(element, options) {
  return renderTree(
    ref => (
      <AccountGate>
        <NavigationContainer ref={ref}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Component">{() => element}</Stack.Screen>
            {MEMBER_ROUTES.map(({ name, getComponent }) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AccountGate>
    ),
    options,
  );
}
