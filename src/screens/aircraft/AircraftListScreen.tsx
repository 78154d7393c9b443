import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAircraftByRecentUse } from '../../state/logbook/aircraft';
import { formatCompactGbp } from '../../utils/format/money';
import { joinDetails } from '../../utils/format/text';
import type { Aircraft } from '../../utils/logbook/records';
import type { ScreenProps } from '../navigation/types';

function AircraftRow({ aircraft, onPress }: { aircraft: Aircraft; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { registration, aircraftType, aircraftClass, hourlyRateGbp, rateBasis } = aircraft;
  return (
    <ListRow
      icon={aircraftClass === 'simulator' ? 'monitor' : 'airplane'}
      title={registration}
      caption={joinDetails(
        aircraftType,
        t(aircraftClass ? `aircraft.classes.${aircraftClass}` : 'aircraft.classUnknown'),
      )}
      hasChevron={hourlyRateGbp === null}
      trailing={
        hourlyRateGbp !== null && (
          <Column align="flex-end">
            <Text variant="numericValue">{formatCompactGbp(hourlyRateGbp)}</Text>
            <Text variant="caption">{t(`aircraft.rateUnits.${rateBasis}`)}</Text>
          </Column>
        )
      }
      onPress={onPress}
    />
  );
}

export function AircraftListScreen({ navigation }: ScreenProps<'AircraftList'>): ReactNode {
  const { t } = useTranslation();
  const fleet = useAircraftByRecentUse();
  const addAction = {
    icon: 'plus',
    label: t('aircraft.add'),
    onPress: () => navigation.navigate('AircraftForm'),
  } as const;

  if (fleet.length === 0) {
    return (
      <Screen title={t('aircraft.title')}>
        <EmptyState
          icon="airplane"
          title={t('aircraft.emptyTitle')}
          message={t('aircraft.emptyMessage')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('aircraft.title')}
      isScrolling={false}
      actions={<IconButton variant="primary" {...addAction} />}
    >
      <CardList
        items={fleet}
        getKey={(aircraft) => aircraft.id}
        renderRow={(aircraft) => (
          <AircraftRow
            aircraft={aircraft}
            onPress={() => navigation.navigate('AircraftForm', { aircraftId: aircraft.id })}
          />
        )}
      />
    </Screen>
  );
}
