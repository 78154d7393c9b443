import { useNavigation } from '@react-navigation/native';

import type { Airfield, Runway } from '../../../utils/airfields/types';

interface AirfieldLinks {
  openJoin(runway?: Runway): void;
  showOnMap(): void;
  searchNearby(): void;
}

export function useAirfieldLinks({ id: airfieldId, runways }: Airfield): AirfieldLinks {
  const navigation = useNavigation();
  return {
    openJoin: (runway) =>
      navigation.navigate('OverheadJoin', {
        airfieldId,
        runwayIndex: runway && runways.indexOf(runway),
      }),
    showOnMap: () =>
      navigation.navigate(
        'Tabs',
        {
          screen: 'AirfieldsTab',
          params: { screen: 'AirfieldMap', params: { airfieldId }, pop: true },
        },
        { pop: true },
      ),
    searchNearby: () =>
      navigation.navigate('AirfieldSearch', {
        tab: 'range',
        origin: { kind: 'airfield', airfieldId },
      }),
  };
}
