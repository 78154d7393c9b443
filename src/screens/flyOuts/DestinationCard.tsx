import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlyOutProps } from './FlyOutGate';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useToday } from '../../state/clock';
import { getShortName } from '../../utils/airfields/names';
import { InboundRow } from '../inbound/InboundRow';

export function DestinationCard({ flyOut, destination }: FlyOutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = useToday() === flyOut.date;
  const airfieldId = destination.id;
  return (
    <Section title={t('flyOuts.destination')}>
      <ListCard>
        {flyOut.note !== '' && (
          <ListRow icon="text" title={t('flyOuts.plan')} caption={flyOut.note} />
        )}
        <ListRow
          icon="map-marker-radius-outline"
          title={getShortName(destination)}
          caption={t('flyOuts.airfieldCaption')}
          onPress={() => navigation.navigate('Airfield', { airfieldId })}
        />
        {isToday && destination.hasOperator && <InboundRow airfieldId={airfieldId} />}
      </ListCard>
    </Section>
  );
}
