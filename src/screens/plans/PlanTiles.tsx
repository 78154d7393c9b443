import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { Row } from '../../components/layout';
import { useSoleSyndicateId } from '../../state/syndicates/syndicates';

export function PlanTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syndicateId = useSoleSyndicateId();
  return (
    <Row>
      <ActionTile
        icon="clipboard-check-outline"
        label={t('ppr.list.title')}
        onPress={() => navigation.navigate('MyPprs')}
      />
      <ActionTile
        icon="account-group-outline"
        label={t('syndicates.title')}
        onPress={() =>
          syndicateId
            ? navigation.navigate('Syndicate', { syndicateId })
            : navigation.navigate('Syndicates')
        }
      />
      <ActionTile
        icon="map-marker-path"
        label={t('flyOuts.title')}
        onPress={() => navigation.navigate('FlyOuts')}
      />
      <ActionTile
        icon="flag-outline"
        label={t('events.title')}
        onPress={() => navigation.navigate('Events')}
      />
    </Row>
  );
}
