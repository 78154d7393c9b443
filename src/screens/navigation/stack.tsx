import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';

import { AREA_ROUTES } from './areaRoutes';
import type { Presentation } from './types';

export const Stack = createStackNavigator();

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** Every stack registers every page, so a page opens in the tab or modal that asked for it. */
export function renderScreens(presentations: Presentation[]): ReactNode {
  return Object.entries(AREA_ROUTES)
    .filter(([, route]) => presentations.includes(route.presentation))
    .map(([name, { component, presentation }]) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component as ComponentType}
        options={presentation === 'modal' ? MODAL_OPTIONS : undefined}
      />
    ));
}
