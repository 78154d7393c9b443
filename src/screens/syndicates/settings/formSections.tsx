import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import {
  AircraftClassField,
  AircraftTypeField,
  RegistrationField,
} from '../../../components/forms/aircraftFields';
import { SelectField } from '../../../components/forms/choiceFields';
import { DateField } from '../../../components/forms/DateField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { MoneyField, NumberField } from '../../../components/forms/figureFields';
import { Section } from '../../../components/Section';
import type { Schemas } from '../../../utils/api/types';
import { METER_KINDS, type SettingsFormValues } from '../../../utils/syndicates/settingsForm';

type WithUserName<Values> = Values & { userName: string };

interface SectionProps {
  control: Control<
    WithUserName<SettingsFormValues>,
    unknown,
    WithUserName<Schemas['SyndicateSettings']>
  >;
}

export function AircraftFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('flightForm.aircraft')}>
      <ListCard>
        <FieldRow>
          <RegistrationField control={control} name="registration" />
          <AircraftTypeField control={control} name="aircraftType" />
        </FieldRow>
        <AircraftClassField control={control} name="aircraftClass" />
      </ListCard>
    </Section>
  );
}

export function RateFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('syndicates.form.rates')} detail={t('syndicates.form.rateDetail')}>
      <ListCard>
        <FieldRow>
          <MoneyField
            control={control}
            name="hourlyRateGbp"
            label={t('aircraft.hourlyRate')}
            placeholder={t('syndicates.form.ratePlaceholder')}
          />
          <MoneyField
            control={control}
            name="fuelPricePerLitreGbp"
            label={t('syndicates.form.fuelPrice')}
            placeholder={t('common.optional')}
          />
        </FieldRow>
        <SelectField
          control={control}
          name="meterKind"
          title={t('aircraft.rateBasis')}
          options={METER_KINDS.map((kind) => ({
            value: kind,
            label: t(`syndicates.meters.${kind}`),
          }))}
        />
      </ListCard>
    </Section>
  );
}

export function HoursFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const meterKind = useWatch({ control, name: 'meterKind' });
  const { value, onChange } = useController({ control, name: 'checkDueDate' }).field;
  const optionalProps = { control, placeholder: t('common.optional') };
  return (
    <>
      <Section title={t('syndicates.form.opening')} detail={t('syndicates.form.openingDetail')}>
        <ListCard>
          <NumberField
            control={control}
            name="openingMeterReading"
            label={t(`syndicates.form.openingMeter.${meterKind}`)}
            placeholder="0.0"
          />
          <FieldRow>
            <NumberField
              {...optionalProps}
              name="openingEngineHours"
              label={t('syndicates.form.engineHours')}
            />
            <NumberField
              {...optionalProps}
              name="openingAirframeHours"
              label={t('syndicates.readings.airframeHours')}
            />
          </FieldRow>
        </ListCard>
      </Section>
      <Section title={t('syndicates.check.title')}>
        <ListCard>
          <NumberField
            {...optionalProps}
            name="checkDueAirframeHours"
            label={t('syndicates.form.checkHours')}
          />
          <DateField
            label={t('syndicates.form.checkDate')}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        </ListCard>
      </Section>
    </>
  );
}
