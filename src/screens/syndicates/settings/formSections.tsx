import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { DateField } from '../../../components/forms/DateField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { MoneyField, NumberField } from '../../../components/forms/figureFields';
import { SelectRow } from '../../../components/forms/SelectRow';
import { TextField } from '../../../components/forms/TextField';
import { Section } from '../../../components/Section';
import type { Schemas } from '../../../utils/api/types';
import { AIRCRAFT_CLASSES, MAX_TEXT_LENGTHS } from '../../../utils/logbook/records';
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
  const { value, onChange } = useController({ control, name: 'aircraftClass' }).field;
  const inputProps = { control, isFigure: true, autoCorrect: false };
  return (
    <Section title={t('flightForm.aircraft')}>
      <ListCard>
        <FieldRow>
          <TextField
            {...inputProps}
            name="registration"
            label={t('aircraft.registration')}
            placeholder="G-ABCD"
            autoCapitalize="characters"
          />
          <TextField
            {...inputProps}
            name="aircraftType"
            label={t('aircraft.type')}
            placeholder="PA-28"
            maxLength={MAX_TEXT_LENGTHS.aircraftType}
          />
        </FieldRow>
        <SelectRow
          title={t('aircraft.class')}
          options={AIRCRAFT_CLASSES.map((name) => ({
            value: name,
            label: t(`aircraft.classes.${name}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </ListCard>
    </Section>
  );
}

export function RateFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'meterKind' }).field;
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
            placeholder={t('syndicates.form.optional')}
          />
        </FieldRow>
        <SelectRow
          title={t('aircraft.rateBasis')}
          options={METER_KINDS.map((kind) => ({
            value: kind,
            label: t(`syndicates.meters.${kind}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </ListCard>
    </Section>
  );
}

export function HoursFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const meterKind = useWatch({ control, name: 'meterKind' });
  const { value, onChange } = useController({ control, name: 'checkDueDate' }).field;
  const optionalProps = { control, placeholder: t('syndicates.form.optional') };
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
