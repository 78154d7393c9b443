import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAirfieldLinks } from './useAirfieldLinks';
import { ActionTile } from '../../../components/ActionTile';
import { CallTile } from '../../../components/airfields/CallTile';
import { Row } from '../../../components/layout';
import type { Airfield } from '../../../utils/airfields/types';

export function ActionsSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { searchNearby } = useAirfieldLinks(airfield);
  const airfieldId = airfield.id;
  return (
    <Row>
      <ActionTile
        icon="weather-partly-cloudy"
        label={t('weather.action')}
        onPress={() => navigation.navigate('Weather', { airfieldId })}
      />
      {airfield.hasOperator ? (
        <ActionTile
          icon="airplane-landing"
          label={t('inbound.action')}
          onPress={() => navigation.navigate('Inbound', { airfieldId })}
        />
      ) : (
        <ActionTile
          icon="radius-outline"
          label={t('airfields.actions.nearby')}
          onPress={searchNearby}
        />
      )}
      <ActionTile
        icon="silverware-fork-knife"
        label={t('nearby.food.action')}
        onPress={() => navigation.navigate('Food', { airfieldId })}
      />
      <ActionTile
        icon="gas-station-outline"
        label={t('nearby.fuel.action')}
        onPress={() => navigation.navigate('Fuel', { airfieldId })}
      />
      <CallTile phone={airfield.phone} />
    </Row>
  );
}
