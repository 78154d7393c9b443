import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassCard } from './ClassCard';
import { DocumentsSection } from './DocumentsSection';
import { LicenceQuestion } from './LicenceQuestion';
import { PassengerSection } from './PassengerSection';
import { ExpiredMedicalBanner, UnclassifiedFlightsBanner } from './recencyBanners';
import { RulesCard } from './RulesCard';
import { StudentCard } from './StudentCard';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { useLicence, useRecency } from '../../state/recency/recency';
import type { AircraftClass, Qualification } from '../../utils/logbook/records';
import { findMainClass } from '../../utils/recency/recency';

function NoClassState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-check-outline"
      title={t('recency.noClassTitle')}
      message={t('recency.noClassMessage')}
      action={{
        label: t('recency.addRating'),
        onPress: () => navigation.navigate('QualificationForm'),
      }}
    />
  );
}

function LicensedRecency({ licence }: { licence: Qualification }): ReactNode {
  const { t } = useTranslation();
  const classes = useRecency();
  const [selectedClass, setSelectedClass] = useState<AircraftClass | null>(null);
  const recency =
    classes.find(({ aircraftClass }) => aircraftClass === selectedClass) ?? findMainClass(classes);
  return (
    <ScrollContent>
      <ExpiredMedicalBanner />
      <UnclassifiedFlightsBanner />
      {classes.length > 1 && (
        <ChipRow>
          {classes.map(({ aircraftClass }) => (
            <Chip
              key={aircraftClass}
              label={t(`aircraft.classes.${aircraftClass}`)}
              isSelected={aircraftClass === recency?.aircraftClass}
              onPress={() => setSelectedClass(aircraftClass)}
            />
          ))}
        </ChipRow>
      )}
      {recency ? <ClassCard recency={recency} /> : <NoClassState />}
      {recency && <PassengerSection recency={recency} />}
      <DocumentsSection licence={licence} />
      {recency && <RulesCard rule={recency.rule} />}
    </ScrollContent>
  );
}

export function RecencyView(): ReactNode {
  const licence = useLicence();
  if (!licence)
    return (
      <ScrollContent>
        <LicenceQuestion />
      </ScrollContent>
    );
  if (licence.licenceType !== 'student') return <LicensedRecency licence={licence} />;
  return (
    <ScrollContent>
      <ExpiredMedicalBanner />
      <StudentCard />
      <DocumentsSection licence={licence} />
    </ScrollContent>
  );
}
