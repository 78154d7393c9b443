import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoadFuelList } from './RoadFuelList';
import { SummaryCard } from '../../../components/Card';
import { QueryContent, QueryError } from '../../../components/QueryContent';
import { SampleDataLabel } from '../../../components/SampleDataLabel';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAirfield } from '../../../state/airfields/guide';
import { useFuelPricesQuery } from '../../../state/nearby/places';
import { getShortName } from '../../../utils/airfields/names';
import { hasErrorCode } from '../../../utils/api/errors';
import { joinDetails } from '../../../utils/format/text';
import { UnavailableAirfieldScreen } from '../../airfields/UnavailableAirfieldScreen';
import type { ScreenProps } from '../../navigation/types';

export function FuelScreen({ route }: ScreenProps<'Fuel'>): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(route.params.airfieldId);
  const query = useFuelPricesQuery(route.params.airfieldId);
  if (!airfield) return <UnavailableAirfieldScreen />;

  const name = getShortName(airfield);
  const aviationFuels = joinDetails(...airfield.fuels.map((fuel) => t(`airfields.fuels.${fuel}`)));
  const isUnavailable =
    query.isLoadingError || hasErrorCode(query.error, 'fuel_prices_unavailable');
  return (
    <Screen
      title={t('nearby.fuel.title', { name })}
      actions={query.data?.isSample && <SampleDataLabel />}
    >
      <SummaryCard gap={2}>
        <Text variant="caption">{t('nearby.fuel.aviation', { name })}</Text>
        <Text variant="subtitle">{aviationFuels || t('nearby.fuel.noAviation')}</Text>
      </SummaryCard>
      {isUnavailable ? (
        <QueryError
          query={query}
          icon="gas-station-off-outline"
          title={t('nearby.fuel.unavailableTitle')}
        />
      ) : (
        <QueryContent query={query}>
          {(fuel) => <RoadFuelList airfield={airfield} fuel={fuel} />}
        </QueryContent>
      )}
    </Screen>
  );
}
