import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import {
  AircraftClassField,
  AircraftTypeField,
  RegistrationField,
} from '../../components/forms/aircraftFields';
import { SelectField } from '../../components/forms/choiceFields';
import { MoneyField } from '../../components/forms/figureFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { Column } from '../../components/layout';
import { Section } from '../../components/Section';
import { useRecordEditor } from '../../state/logbook/recordEditor';
import { useRecords } from '../../state/logbook/records';
import { formatAmountInput } from '../../utils/format/money';
import { optionalAmountSchema, registrationSchema } from '../../utils/forms/fieldSchemas';
import { i18n } from '../../utils/i18n';
import { AIRCRAFT_CLASSES, RATE_BASES } from '../../utils/logbook/records';
import { AircraftTypeSuggestions } from '../contributions/AircraftTypeSuggestions';
import { useRecordFormActions } from '../logbook/useRecordFormActions';
import type { ScreenProps } from '../navigation/types';

const formSchema = z.object({
  registration: registrationSchema,
  aircraftType: z.string().trim().min(1, i18n.t('aircraft.typeRequired')),
  aircraftClass: z.enum(AIRCRAFT_CLASSES).nullable(),
  hourlyRateGbp: optionalAmountSchema,
  rateBasis: z.enum(RATE_BASES),
});

const NEW_AIRCRAFT = {
  registration: '',
  aircraftType: '',
  aircraftClass: 'sep',
  rateBasis: 'block',
} as const;

export function AircraftFormScreen({ route }: ScreenProps<'AircraftForm'>): ReactNode {
  const { t } = useTranslation();
  const fleet = useRecords('aircraft');
  const editor = useRecordEditor('aircraft', route.params?.aircraftId);
  const { existing } = editor;
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...(existing ?? NEW_AIRCRAFT),
      hourlyRateGbp: formatAmountInput(existing?.hourlyRateGbp ?? null),
    },
  });
  const [typeName, aircraftClass] = useWatch({ control, name: ['aircraftType', 'aircraftClass'] });
  const { saveAndLeave, deleteAndLeave } = useRecordFormActions(editor, formState.isDirty);

  const submitAircraft = handleSubmit(async (values) => {
    const { registration } = values;
    const isTaken = fleet.some((other) => other.registration === registration);
    if (isTaken && registration !== existing?.registration) {
      setError('registration', { message: t('aircraft.duplicate') });
      return;
    }
    const aircraft = { ...values, id: existing?.id ?? randomUUID() };
    await saveAndLeave(aircraft, t('aircraft.saved', { registration }));
  });

  return (
    <FormScreen
      title={t(route.params ? 'aircraft.edit' : 'aircraft.add')}
      submit={{
        label: t('aircraft.save'),
        onPress: submitAircraft,
        isBusy: formState.isSubmitting,
      }}
      submitCount={formState.submitCount}
    >
      <ListCard>
        <RegistrationField control={control} name="registration" />
        <Column>
          <AircraftTypeField
            control={control}
            name="aircraftType"
            placeholder={t('contributions.aircraftType.placeholder')}
          />
          <AircraftTypeSuggestions
            typed={{ name: typeName, aircraftClass: aircraftClass ?? 'other' }}
            onSelect={(type) => {
              setValue('aircraftType', type.name, { shouldDirty: true, shouldValidate: true });
              setValue('aircraftClass', type.aircraftClass);
            }}
          />
        </Column>
        <AircraftClassField control={control} name="aircraftClass" />
      </ListCard>
      <Section title={t('aircraft.cost')}>
        <ListCard>
          <MoneyField
            control={control}
            name="hourlyRateGbp"
            label={t('aircraft.hourlyRate')}
            hint={t('aircraft.rateHint')}
          />
          <SelectField
            control={control}
            name="rateBasis"
            title={t('aircraft.rateBasis')}
            options={RATE_BASES.map((value) => ({
              value,
              label: t(`aircraft.rateBases.${value}`),
            }))}
          />
        </ListCard>
      </Section>
      {existing && (
        <Button
          variant="destructive"
          label={t('aircraft.remove')}
          onPress={() =>
            deleteAndLeave(existing, t('aircraft.removed', { registration: existing.registration }))
          }
        />
      )}
    </FormScreen>
  );
}
