import Decimal from 'decimal.js';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDueRow } from './chargeRows';
import type { ReadingsForm } from './useReadingsForm';
import { Banner } from '../../../components/Banner';
import { DividedRows } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FieldRow } from '../../../components/forms/FieldRow';
import { MoneyField, NumberField } from '../../../components/forms/figureFields';
import { Row } from '../../../components/layout';
import { useUnits } from '../../../state/preferences';
import { useLatestMeterReading } from '../../../state/syndicates/syndicates';
import { formatMeterInput } from '../../../utils/flightForm/formValues';
import { formatGbp, parseAmount } from '../../../utils/format/money';
import { UNKNOWN_VALUE } from '../../../utils/format/text';
import { describeFuel, describeHours } from '../../../utils/syndicates/labels';
import {
  computeGapHours,
  computeMeterHours,
  formatMeterHours,
} from '../../../utils/syndicates/meter';
import type { Charge, Syndicate } from '../../../utils/syndicates/types';

interface FieldsProps {
  form: ReadingsForm;
  syndicate: Syndicate;
}

/** Fills in the start until the pilot types a reading, then points out a gap or an overlap. */
function MeterContinuity({ form, syndicate }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { getValues, getFieldState, resetField } = form;
  const latestReading = useLatestMeterReading(syndicate);
  useEffect(() => {
    if (getFieldState('meterStart').isDirty || getValues('meterEnd') !== '') return;
    resetField('meterStart', { defaultValue: formatMeterInput(latestReading) });
  }, [getFieldState, getValues, resetField, latestReading]);

  const meterStart = parseAmount(form.values.meterStart) ?? latestReading;
  const gapHours = computeGapHours(latestReading, meterStart);
  if (gapHours === 0) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        icon="alert-outline"
        message={t(gapHours > 0 ? 'syndicates.readings.gap' : 'syndicates.readings.overlap', {
          hours: describeHours(Math.abs(gapHours)),
          reading: formatMeterHours(latestReading),
        })}
      />
    </View>
  );
}

function FuelLitresField({ form }: { form: ReadingsForm }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const litres = parseAmount(form.values.fuelLitres);
  return (
    <NumberField
      control={form.control}
      name="fuelLitres"
      label={t('syndicates.readings.fuelLitres')}
      placeholder="0"
      hint={litres && units.fuel !== 'L' ? describeFuel(litres, units) : undefined}
    />
  );
}

/** Only offers the amount, because the fuel may have gone on the syndicate's own account. */
function FuelPriceChip({ form, syndicate }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const priceGbp = syndicate.fuelPricePerLitreGbp;
  const litres = parseAmount(form.values.fuelLitres);
  if (priceGbp === null || litres === null || form.values.fuelPaidGbp !== '') return null;
  const amountGbp = new Decimal(litres).times(priceGbp).toFixed(2);
  return (
    <Row style={styles.notice}>
      <Chip
        label={t('syndicates.readings.useFuelPrice', {
          amount: formatGbp(amountGbp),
          price: formatGbp(priceGbp),
        })}
        onPress={() => form.setValue('fuelPaidGbp', amountGbp, { shouldDirty: true })}
      />
    </Row>
  );
}

interface ReadingsRowsProps extends FieldsProps {
  /** False for a flight that is already in the log, and so precedes the latest reading. */
  isNew: boolean;
  estimate: Charge | undefined;
}

/** The fields of a syndicate flight and its live cost, as rows of a ListCard. */
export function ReadingsRows({ isNew, estimate, ...props }: ReadingsRowsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = props.form;
  const { meterKind } = props.syndicate;
  return (
    <DividedRows>
      <View>
        <FieldRow>
          {(['meterStart', 'meterEnd'] as const).map((name) => (
            <NumberField
              key={name}
              control={control}
              name={name}
              label={t(`flightForm.${name}.${meterKind}`)}
              placeholder="0.0"
            />
          ))}
        </FieldRow>
        {isNew && <MeterContinuity {...props} />}
      </View>
      <View>
        <FieldRow>
          <FuelLitresField form={props.form} />
          <MoneyField
            control={control}
            name="fuelPaidGbp"
            label={t(isNew ? 'syndicates.readings.fuelPaid' : 'syndicates.readings.pilotFuelPaid')}
            placeholder="0"
          />
        </FieldRow>
        <FuelPriceChip {...props} />
      </View>
      <NumberField
        control={control}
        name="airframeHours"
        label={t('syndicates.readings.airframeHours')}
        hint={t(`syndicates.readings.airframeHint.${meterKind}`)}
        placeholder={estimate ? formatMeterHours(computeMeterHours(estimate)) : UNKNOWN_VALUE}
      />
      {estimate && <AmountDueRow charge={estimate} />}
    </DividedRows>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 12 } });
