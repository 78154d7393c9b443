import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { findMedical, isExpired } from '../../utils/recency/qualifications';
import { listUnclassifiedFlights } from '../../utils/recency/recency';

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
  const flights = listUnclassifiedFlights(useRecords('flight'), useToday());
  if (flights.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title={t('recency.unclassified.title', { count: flights.length })}
      message={t('recency.unclassified.message')}
      action={{
        label: t('recency.unclassified.action'),
        onPress: () => navigation.navigate('AircraftList'),
      }}
    />
  );
}
