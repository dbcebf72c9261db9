import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ErrorBoundary, ScreenHeader } from '../components';
import { useAccount } from '../hooks/useAccount';
import { selectUserId } from '../store/authSlice';
import { useTheme } from '../theme';
import { AccountGate } from './AccountGate';
import { MEMBER_ROUTES, ONBOARDING_ROUTES, SIGN_IN_ROUTES } from './routes';
import { SESSION_COMPONENTS } from './sessionComponents';
import { createRouterOverrides } from './stackRouter';

const Stack = createNativeStackNavigator();

/** A screen that throws leaves the others, and a call, running. Its header leads back. */
function renderScreenLayout({ children }) {
  return <ErrorBoundary header={<ScreenHeader />}>{children}</ErrorBoundary>;
}

function StackNavigation({ routes, initialRouteName, children, ...containerProps }) {
  const { navigationTheme } = useTheme();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      {...containerProps}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        UNSTABLE_router={createRouterOverrides}
      >
        {routes.map(({ name, getComponent, options }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

function SignedInNavigation(containerProps) {
  const { isOnboarded } = useAccount();
  const [isNewMember] = useState(!isOnboarded);
  if (!isOnboarded) {
    return <StackNavigation key="onboarding" routes={ONBOARDING_ROUTES} {...containerProps} />;
  }
  return (
    <StackNavigation
      key="member"
      routes={MEMBER_ROUTES}
      initialRouteName={isNewMember ? 'CompanyPrompt' : 'Tabs'}
      {...containerProps}
    >
      {Object.entries(SESSION_COMPONENTS).map(([name, Component]) => (
        <Component key={name} />
      ))}
    </StackNavigation>
  );
}

/**
 * Shows sign-in, onboarding or the member's screens.
 *
 * @param {object} containerProps The props of NavigationContainer.
 */
export function RootNavigator(containerProps) {
  const isSignedIn = useSelector(selectUserId) !== null;
  return isSignedIn ? (
    <AccountGate>
      <SignedInNavigation {...containerProps} />
    </AccountGate>
  ) : (
    <StackNavigation routes={SIGN_IN_ROUTES} {...containerProps} />
  );
}
