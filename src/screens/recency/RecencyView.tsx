import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassCard } from './ClassCard';
import { DocumentsSection } from './DocumentsSection';
import { LicenceQuestion } from './LicenceQuestion';
import { PassengerSection } from './PassengerSection';
import { RecencyWarnings } from './RecencyWarnings';
import { RulesCard } from './RulesCard';
import { StudentCard } from './StudentCard';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { useLicence, useRecency } from '../../state/recency/recency';
import type { AircraftClass } from '../../utils/logbook/records';

function RecencyByClass(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const classes = useRecency();
  const [selectedClass, setSelectedClass] = useState<AircraftClass | null>(null);
  const recency =
    classes.find(({ aircraftClass }) => aircraftClass === selectedClass) ?? classes[0];
  if (!recency) {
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
  return (
    <>
      {classes.length > 1 && (
        <ChipRow>
          {classes.map(({ aircraftClass }) => (
            <Chip
              key={aircraftClass}
              label={t(`aircraft.classes.${aircraftClass}`)}
              isSelected={aircraftClass === recency.aircraftClass}
              onPress={() => setSelectedClass(aircraftClass)}
            />
          ))}
        </ChipRow>
      )}
      <ClassCard recency={recency} />
      <PassengerSection recency={recency} />
      <RulesCard rule={recency.rule} />
    </>
  );
}

export function RecencyView(): ReactNode {
  const licence = useLicence();
  return (
    <ScrollContent>
      {licence ? (
        <>
          <RecencyWarnings />
          {licence.licenceType === 'student' ? <StudentCard /> : <RecencyByClass />}
          <DocumentsSection licence={licence} />
        </>
      ) : (
        <LicenceQuestion />
      )}
    </ScrollContent>
  );
}
