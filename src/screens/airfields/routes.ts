import { AirfieldAccessScreen } from './access/AirfieldAccessScreen';
import { OverheadJoinScreen } from './join/OverheadJoinScreen';
import { AirfieldMapScreen } from './map/AirfieldMapScreen';
import { AirfieldScreen } from './page/AirfieldScreen';
import { AirfieldSearchScreen, type SearchTabName } from './search/AirfieldSearchScreen';
import type { OriginChoice } from './search/useSearchOrigin';
import type { Routes } from '../navigation/types';

export type AirfieldsParamList = {
  AirfieldMap: { airfieldId: string } | undefined;
  AirfieldSearch: { tab: SearchTabName; origin?: OriginChoice } | undefined;
  Airfield: { airfieldId: string };
  /** `runwayIndex` indexes `airfield.runways`. It defaults to the main runway. */
  OverheadJoin: { airfieldId: string; runwayIndex?: number };
  AirfieldAccess: undefined;
};

export const airfieldsRoutes: Routes<AirfieldsParamList> = {
  AirfieldMap: { component: AirfieldMapScreen, presentation: 'page' },
  AirfieldSearch: { component: AirfieldSearchScreen, presentation: 'page' },
  Airfield: { component: AirfieldScreen, presentation: 'page' },
  OverheadJoin: { component: OverheadJoinScreen, presentation: 'fullScreen' },
  AirfieldAccess: { component: AirfieldAccessScreen, presentation: 'modal' },
};
