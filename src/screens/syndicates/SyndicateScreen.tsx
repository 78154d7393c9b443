import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AircraftCard } from './AircraftCard';
import { BookButton, BookingsView } from './bookings/BookingsView';
import { StatementView } from './costs/StatementView';
import { FlightLogView } from './flights/FlightLogView';
import { LogFlightButton } from './flights/LogFlightButton';
import { MissingSyndicate } from './MissingSyndicate';
import { Banner } from '../../components/Banner';
import { FLOATING_BUTTON_HEIGHT } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../state/clock';
import { useSyndicate, useSyndicatesQuery } from '../../state/syndicates/syndicates';
import { getCheckWarning } from '../../utils/syndicates/nextCheck';
import type { ScreenProps } from '../navigation/types';

const VIEW_NAMES = ['bookings', 'flights', 'costs'] as const;

export function SyndicateScreen({ navigation, route }: ScreenProps<'Syndicate'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { syndicateId, date = today } = route.params;
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('bookings');
  const syndicate = useSyndicate(syndicateId);
  useSyndicatesQuery();
  if (!syndicate) return <MissingSyndicate />;

  const checkWarning = getCheckWarning(syndicate, today);
  const openSettings = (): void => navigation.navigate('SyndicateSettings', { syndicateId });
  return (
    <Screen
      title={syndicate.name}
      isScrolling={false}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('syndicates.settings.title')}
          onPress={openSettings}
        />
      }
    >
      <ScrollContent>
        <AircraftCard syndicate={syndicate} />
        {checkWarning && (
          <Banner
            icon="wrench-outline"
            tone={checkWarning.isOverdue ? 'danger' : 'warning'}
            message={checkWarning.message}
          />
        )}
        {syndicate.members.length === 1 && (
          <Banner
            icon="account-plus-outline"
            message={t('syndicates.invite.prompt')}
            action={{ label: t('syndicates.invite.action'), onPress: openSettings }}
          />
        )}
        <SegmentedControl
          options={VIEW_NAMES.map((value) => ({ value, label: t(`syndicates.views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
        {viewName === 'bookings' && (
          <BookingsView
            syndicate={syndicate}
            date={date}
            onDateChange={(selectedDate) => navigation.setParams({ date: selectedDate })}
          />
        )}
        {viewName === 'flights' && <FlightLogView syndicate={syndicate} />}
        {viewName === 'costs' && <StatementView syndicate={syndicate} />}
        <View style={{ height: FLOATING_BUTTON_HEIGHT }} />
      </ScrollContent>
      {viewName === 'bookings' && <BookButton syndicate={syndicate} date={date} />}
      {viewName === 'flights' && <LogFlightButton syndicate={syndicate} />}
    </Screen>
  );
}
