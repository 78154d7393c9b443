import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';

import type { AreaParamList } from '../navigation/areaRoutes';

/** Returns a function that closes any modal and opens a page in the Plans tab. */
export function useOpenInPlansTab(): (
  route: NavigatorScreenParams<AreaParamList> & { screen: string },
) => void {
  const navigation = useNavigation();
  return (route) =>
    navigation.navigate(
      'Tabs',
      { screen: 'PlansTab', params: { ...route, initial: false, pop: true } },
      { pop: true },
    );
}
