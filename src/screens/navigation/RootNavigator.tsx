import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { BackgroundWork } from './BackgroundWork';
import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { IsSessionExpiredContext } from '../../components/ExpiredSessionBanner';
import { useTheme } from '../../components/theme/theme';
import { useIsSessionExpired } from '../../state/account/profile';
import { useHomeAirfield } from '../../state/airfields/myAirfields';
import { usePreferences } from '../../state/preferences';
import { SharingBarLayout } from '../positions/SharingBar';
import { WelcomeScreen } from '../welcome/WelcomeScreen';

/** The airfield's page on top of the map, so that Back leads to the map. */
function createLaunchState(airfieldId: string): InitialState {
  const routes = [{ name: 'AirfieldMap' }, { name: 'Airfield', params: { airfieldId } }];
  return {
    routes: [{ name: 'Tabs', state: { routes: [{ name: 'AirfieldsTab', state: { routes } }] } }],
  };
}

export function RootNavigator(): ReactNode {
  const home = useHomeAirfield();
  const isSessionExpired = useIsSessionExpired();
  const { colors, isDark } = useTheme();
  const hasAcceptedNotice = usePreferences((preferences) => preferences.hasAcceptedNotice);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <IsSessionExpiredContext value={isSessionExpired}>
      <BackgroundWork />
      {hasAcceptedNotice ? (
        <NavigationContainer
          theme={navigationTheme}
          initialState={home && createLaunchState(home.id)}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group
              screenLayout={({ children }) => <SharingBarLayout>{children}</SharingBarLayout>}
            >
              {renderScreens(['page', 'fullScreen'])}
            </Stack.Group>
            {renderScreens(['modal'])}
          </Stack.Navigator>
        </NavigationContainer>
      ) : (
        <WelcomeScreen />
      )}
    </IsSessionExpiredContext>
  );
}
