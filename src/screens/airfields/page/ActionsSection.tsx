import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from './ActionTile';
import { useAirfieldLinks } from './useAirfieldLinks';
import { Row } from '../../../components/layout';
import { callPhone } from '../../../components/links';
import type { Airfield } from '../../../utils/airfields/types';

export function ActionsSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { openJoin, showOnMap, searchNearby } = useAirfieldLinks(airfield);
  const { phone, runways } = airfield;
  return (
    <Row>
      {runways.length > 0 && (
        <ActionTile icon="rotate-left" label={t('airfields.actions.join')} onPress={openJoin} />
      )}
      <ActionTile icon="map-outline" label={t('airfields.actions.map')} onPress={showOnMap} />
      <ActionTile
        icon="radius-outline"
        label={t('airfields.actions.nearby')}
        onPress={searchNearby}
      />
      {phone ? (
        <ActionTile
          icon="phone-outline"
          label={t('airfields.actions.call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Row>
  );
}
