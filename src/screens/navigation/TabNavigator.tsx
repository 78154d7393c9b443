import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import type { TabParamList } from './types';
import { useNotificationPresses } from '../alerts/notificationTargets';
import { RecordingBar } from '../flightLogger/RecordingBar';
import { SharingBar } from '../positions/SharingBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useNotificationPresses();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <RecordingBar />
          <SharingBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, rootScreen }) => (
        <Tab.Screen key={name} name={name}>
          {() => (
            <Stack.Navigator initialRouteName={rootScreen} screenOptions={STACK_OPTIONS}>
              {renderScreens(['page'])}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
