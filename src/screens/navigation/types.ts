import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import type { AreaParamList } from './areaRoutes';

export type TabParamList = Record<
  'AirfieldsTab' | 'PlansTab' | 'FlyTab' | 'LogbookTab' | 'AccountTab',
  NavigatorScreenParams<AreaParamList> | undefined
>;

export type AppParamList = AreaParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type ScreenProps<Name extends keyof AppParamList> = StackScreenProps<AppParamList, Name>;

/** A `page` keeps the tab bar, a `fullScreen` page covers it, and a `modal` slides up over it. */
export type Presentation = 'page' | 'fullScreen' | 'modal';

/** The screens of one area, by route name. */
export type Routes<ParamList extends ParamListBase> = {
  [Name in keyof ParamList & keyof AppParamList]: {
    component: (props: ScreenProps<Name>) => ReactNode;
    presentation: Presentation;
  };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends AppParamList {}
  }
}
