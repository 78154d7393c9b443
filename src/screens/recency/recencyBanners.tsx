import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { findMedical, isExpired } from '../../utils/recency/qualifications';
import { listUnclassifiedFlights } from '../../utils/recency/recency';
import { useFlightListLink } from '../logbook/useFlightListLink';

export function ExpiredMedicalBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const medical = findMedical(useRecords('qualification'));
  if (!medical || !isExpired(medical, today)) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('recency.lapsed.medical')}
      action={{
        label: t('recency.documents.update'),
        onPress: () => navigation.navigate('QualificationForm', { qualificationId: medical.id }),
      }}
    />
  );
}

export function UnclassifiedFlightsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFlightList = useFlightListLink();
  const fleet = useRecords('aircraft');
  const flights = listUnclassifiedFlights(useRecords('flight'), useToday());
  if (flights.length === 0) return null;

  // A flight without a saved aircraft gets its class in its own form.
  function openClassEditor(): void {
    const registrations = new Set(flights.map((flight) => flight.registration));
    if (fleet.some((aircraft) => registrations.has(aircraft.registration))) {
      navigation.navigate('AircraftList');
    } else {
      openFlightList(t('recency.unclassified.listTitle'), flights);
    }
  }

  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title={t('recency.unclassified.title', { count: flights.length })}
      message={t('recency.unclassified.message')}
      action={{
        label: t('recency.unclassified.action'),
        onPress: openClassEditor,
      }}
    />
  );
}
