import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import { findMedical, isExpired } from '../../utils/recency/qualifications';
import { listUnclassifiedFlights } from '../../utils/recency/recency';

/** The problems that affect every class. */
export function RecencyWarnings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const medical = findMedical(useRecords('qualification'));
  const unclassifiedCount = listUnclassifiedFlights(useRecords('flight'), today).length;
  return (
    <>
      {medical && isExpired(medical, today) && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('recency.lapsed.medical')}
          action={{
            label: t('recency.documents.update'),
            onPress: () =>
              navigation.navigate('QualificationForm', { qualificationId: medical.id }),
          }}
        />
      )}
      {unclassifiedCount > 0 && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('recency.unclassified.title', { count: unclassifiedCount })}
          message={t('recency.unclassified.message')}
          action={{
            label: t('recency.unclassified.action'),
            onPress: () => navigation.navigate('AircraftList'),
          }}
        />
      )}
    </>
  );
}
