import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { CallTile } from '../../components/airfields/CallTile';
import { Row } from '../../components/layout';
import type { Ppr } from '../../utils/ppr/types';

interface AirfieldTilesProps {
  airfield: Ppr['airfield'];
  canBookOut: boolean;
}

export function AirfieldTiles({ airfield, canBookOut }: AirfieldTilesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { airfieldId: airfield.id };
  return (
    <Row>
      <ActionTile
        icon="map-marker-radius-outline"
        label={t('ppr.detail.airfield')}
        onPress={() => navigation.navigate('Airfield', params)}
      />
      <ActionTile
        icon="weather-partly-cloudy"
        label={t('weather.action')}
        onPress={() => navigation.navigate('Weather', params)}
      />
      <CallTile phone={airfield.phone} />
      {canBookOut && (
        <ActionTile
          icon="airplane-takeoff"
          label={t('ppr.titles.bookOut')}
          onPress={() => navigation.navigate('BookOut', params)}
        />
      )}
    </Row>
  );
}
