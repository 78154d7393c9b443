import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { BackgroundWork } from './BackgroundWork';
import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { useTheme } from '../../components/theme/theme';
import { usePreferences } from '../../state/preferences';
import { WelcomeScreen } from '../welcome/WelcomeScreen';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const hasAcceptedNotice = usePreferences((preferences) => preferences.hasAcceptedNotice);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <>
      <BackgroundWork />
      {hasAcceptedNotice ? (
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {renderScreens(['page', 'fullScreen', 'modal'])}
          </Stack.Navigator>
        </NavigationContainer>
      ) : (
        <WelcomeScreen />
      )}
    </>
  );
}
