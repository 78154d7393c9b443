import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlyOutProps } from './FlyOutGate';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useToday } from '../../state/clock';
import { useUpcomingPprs } from '../../state/ppr/pprs';
import { getShortName } from '../../utils/airfields/names';
import { isActive } from '../../utils/ppr/pprStates';
import { formatClockTime } from '../../utils/time/clockTimes';
import { getUkDate } from '../../utils/time/ukTime';
import { InboundRow } from '../inbound/InboundRow';
import { getPprAppearance } from '../ppr/pprAppearance';

/** The user's PPR for the day, or the way to request one. */
function OwnPprRow({ airfieldId, date }: { airfieldId: string; date: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const ppr = useUpcomingPprs()
    .filter(isActive)
    .find(({ airfield, eta }) => airfield.id === airfieldId && getUkDate(eta) === date);
  if (!ppr) {
    return (
      <ListRow
        icon="clipboard-check-outline"
        title={t('flyOuts.ppr.request')}
        caption={t('flyOuts.ppr.caption')}
        onPress={() => navigation.navigate('RequestPpr', { airfieldId, date })}
      />
    );
  }
  const { tone, label } = getPprAppearance(ppr, today);
  return (
    <ListRow
      icon="clipboard-check-outline"
      title={t('flyOuts.ppr.own')}
      caption={formatClockTime(ppr.eta, 'uk')}
      trailing={<Badge tone={tone} label={label} />}
      onPress={() => navigation.navigate('Ppr', { pprId: ppr.id })}
    />
  );
}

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
        {destination.isPprRequired !== false && (
          <OwnPprRow airfieldId={airfieldId} date={flyOut.date} />
        )}
        {isToday && destination.hasOperator && <InboundRow airfieldId={airfieldId} />}
      </ListCard>
    </Section>
  );
}
