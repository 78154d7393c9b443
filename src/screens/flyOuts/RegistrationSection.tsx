import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { RegistrationField } from '../../components/forms/aircraftFields';
import type { TextFieldProps } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import { useFlyableAircraft } from '../../state/ppr/formDefaults';
import { AircraftChips } from '../aircraft/AircraftChips';

export function useDefaultRegistration(): string {
  return useFlyableAircraft()[0]?.registration ?? '';
}

/** Picks one of the pilot's aircraft, or takes any other registration. */
export function RegistrationSection<Values extends FieldValues, Output>(
  props: Pick<TextFieldProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const { field } = useController(props);
  const hasAircraft = useDefaultRegistration() !== '';
  return (
    <Section title={t('flyOuts.yourAircraft')}>
      {hasAircraft && (
        <AircraftChips
          selectedRegistration={field.value}
          onSelect={({ registration }) => field.onChange(registration)}
        />
      )}
      <ListCard>
        <RegistrationField {...props} hint={t('flyOuts.registrationHint')} />
      </ListCard>
    </Section>
  );
}
