import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { useAircraftByRecentUse } from '../../state/logbook/aircraft';
import { removeDuplicates } from '../../utils/collections';
import { joinDetails } from '../../utils/format/text';
import type { Aircraft } from '../../utils/logbook/records';

interface AircraftChipsProps {
  selectedRegistration: string;
  /** Offered too, for a flight whose aircraft is not among the pilot's. */
  extraAircraft?: Aircraft;
  onSelect(aircraft: Aircraft): void;
}

/** The pilot's aircraft, and a chip that adds one and selects it. */
export function AircraftChips({
  selectedRegistration,
  extraAircraft,
  onSelect,
}: AircraftChipsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fleet = useAircraftByRecentUse();
  const idsBeforeAdding = useRef<string[]>(null);

  useEffect(() => {
    const added = fleet.find(({ id }) => idsBeforeAdding.current?.includes(id) === false);
    if (!added) return;
    idsBeforeAdding.current = null;
    onSelect(added);
  }, [fleet, onSelect]);

  function addAircraft(): void {
    idsBeforeAdding.current = fleet.map(({ id }) => id);
    navigation.navigate('AircraftForm');
  }

  const choices = removeDuplicates(
    extraAircraft?.registration ? [...fleet, extraAircraft] : fleet,
    (aircraft) => aircraft.registration,
  );
  return (
    <ChipRow>
      {choices.map((aircraft) => (
        <Chip
          key={aircraft.registration}
          label={joinDetails(aircraft.registration, aircraft.aircraftType)}
          isSelected={aircraft.registration === selectedRegistration}
          onPress={() => onSelect(aircraft)}
        />
      ))}
      <Chip
        icon="plus"
        label={t(choices.length > 0 ? 'common.add' : 'aircraft.add')}
        accessibilityLabel={t('aircraft.add')}
        onPress={addAircraft}
      />
    </ChipRow>
  );
}
