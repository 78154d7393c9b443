import { type ReactNode, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { AircraftTypeField, RegistrationField } from '../../../components/forms/aircraftFields';
import { FieldRow } from '../../../components/forms/FieldRow';
import { PickerField } from '../../../components/forms/PickerField';
import { StepperRow } from '../../../components/forms/StepperRow';
import { Section } from '../../../components/Section';
import { useAirfieldFinder } from '../../../state/logbook/airfieldFinder';
import { useFlyableAircraft } from '../../../state/ppr/formDefaults';
import type { Aircraft } from '../../../utils/logbook/records';
import { getRouteEndName } from '../../../utils/logbook/routeEnds';
import { MAX_PERSONS_ON_BOARD, type MovementFormValues } from '../../../utils/ppr/formSchemas';
import { RouteEndSheet } from '../../flightForm/RouteEndSheet';

type PlaceName = 'origin' | 'destination';

function FleetChips(): ReactNode {
  const fleet = useFlyableAircraft();
  const { control, setValue, clearErrors } = useFormContext<MovementFormValues>();
  const registration = useWatch({ control, name: 'registration' });
  if (fleet.length < 2) return null;

  function selectAircraft(aircraft: Aircraft): void {
    setValue('registration', aircraft.registration, { shouldDirty: true });
    setValue('aircraftType', aircraft.aircraftType, { shouldDirty: true });
    clearErrors('registration');
  }

  return (
    <ChipRow>
      {fleet.map((aircraft) => (
        <Chip
          key={aircraft.id}
          label={aircraft.registration}
          isSelected={aircraft.registration === registration}
          onPress={() => selectAircraft(aircraft)}
        />
      ))}
    </ChipRow>
  );
}

/** Clearing a destination makes the flight local again. */
function PlaceField({ name }: { name: PlaceName }): ReactNode {
  const { t } = useTranslation();
  const findAirfield = useAirfieldFinder();
  const { field, fieldState } = useController<MovementFormValues, PlaceName>({ name });
  const [isOpen, setIsOpen] = useState(false);
  const canClear = name === 'destination' && field.value !== t('ppr.fields.local');
  return (
    <>
      <PickerField
        label={t(`ppr.fields.${name}`)}
        value={field.value}
        placeholder={t('ppr.fields.choosePlace')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={canClear ? () => field.onChange(t('ppr.fields.local')) : undefined}
      />
      {isOpen && (
        <RouteEndSheet
          title={t(`ppr.fields.${name}`)}
          onSelect={(end) => field.onChange(getRouteEndName(end, findAirfield))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FlightSectionProps {
  placeName: PlaceName;
  /** False for an operator's entry, which is not about their own aircraft. */
  hasFleetChips?: boolean;
}

export function FlightSection({ placeName, hasFleetChips = true }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<MovementFormValues>();
  const { field: personsOnBoard } = useController({ control, name: 'personsOnBoard' });
  return (
    <Section title={t('ppr.fields.flight')}>
      {hasFleetChips && <FleetChips />}
      <ListCard>
        <FieldRow>
          <RegistrationField control={control} name="registration" />
          <AircraftTypeField
            control={control}
            name="aircraftType"
            placeholder={t('common.optional')}
          />
        </FieldRow>
        <PlaceField name={placeName} />
        <StepperRow
          label={t('ppr.fields.onBoard')}
          value={personsOnBoard.value}
          min={1}
          max={MAX_PERSONS_ON_BOARD}
          onChange={personsOnBoard.onChange}
        />
      </ListCard>
    </Section>
  );
}
