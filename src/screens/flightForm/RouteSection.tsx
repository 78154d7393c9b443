import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AirborneTimeFields } from './AirborneTimeFields';
import { FlightTimeSummary } from './FlightTimeSummary';
import { RouteEndField } from './RouteEndField';
import type { FlightSectionProps } from './useFlightForm';
import { ListCard } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldRow';
import { DurationField, NumberField, TimeField } from '../../components/forms/figureFields';
import { Section } from '../../components/Section';
import { usePreferences } from '../../state/preferences';
import { isMeterBasis } from '../../utils/costs/flightCost';
import { formatFormTimes } from '../../utils/flightForm/formTimes';

interface RouteSectionProps extends FlightSectionProps {
  /** The syndicate's section then has the meter readings. */
  isSyndicateFlight: boolean;
}

export function RouteSection({ form, isSyndicateFlight }: RouteSectionProps): ReactNode {
  const { t } = useTranslation();
  const { control, values, flight, updateValues, setFocus } = form;
  const { errors } = form.formState;
  const { rateBasis } = flight;
  const showsMeter = !isSyndicateFlight || 'meterStart' in errors || 'meterEnd' in errors;
  // An imported flight can have block times and a duration that differs from them.
  const [showsDuration, setShowsDuration] = useState(values.duration !== '');
  const showsBlockTimes = !showsDuration || values.offBlocks !== '' || values.onBlocks !== '';

  function toggleClockZone(): void {
    const clockZone = values.clockZone === 'utc' ? 'uk' : 'utc';
    usePreferences.setState({ entryClockZone: clockZone });
    updateValues(formatFormTimes(flight, clockZone));
  }

  function toggleDuration(): void {
    updateValues({ duration: '', offBlocks: '', onBlocks: '' });
    setShowsDuration(!showsDuration);
  }

  return (
    <Section
      title={t('flightForm.routeAndTimes')}
      action={{ label: t(`flightForm.zones.${values.clockZone}`), onPress: toggleClockZone }}
    >
      <ListCard>
        <FieldRow>
          <RouteEndField
            label={t('flightForm.from')}
            value={values.departure}
            errorMessage={errors.departure?.message}
            onChange={(departure) => updateValues({ departure })}
          />
          <RouteEndField
            label={t('flightForm.to')}
            value={values.arrival}
            errorMessage={errors.arrival?.message}
            onChange={(arrival) => updateValues({ arrival })}
          />
        </FieldRow>
        {showsBlockTimes && (
          <FieldRow>
            <TimeField
              control={control}
              name="offBlocks"
              label={t('flightForm.offBlocks')}
              onChangeText={(text) => {
                if (text.length === 'hh:mm'.length && values.onBlocks === '') setFocus('onBlocks');
              }}
            />
            <TimeField control={control} name="onBlocks" label={t('flightForm.onBlocks')} />
          </FieldRow>
        )}
        {showsDuration && (
          <DurationField control={control} name="duration" label={t('flightForm.duration')} />
        )}
        {rateBasis === 'airborne' && <AirborneTimeFields form={form} />}
        {showsMeter && isMeterBasis(rateBasis) && (
          <FieldRow>
            <NumberField
              control={control}
              name="meterStart"
              label={t(`flightForm.meterStart.${rateBasis}`)}
              placeholder="0.0"
            />
            <NumberField
              control={control}
              name="meterEnd"
              label={t(`flightForm.meterEnd.${rateBasis}`)}
              placeholder="0.0"
            />
          </FieldRow>
        )}
        <FlightTimeSummary
          form={form}
          modeAction={{
            label: t(showsDuration ? 'flightForm.useTimes' : 'flightForm.useDuration'),
            onPress: toggleDuration,
          }}
        />
      </ListCard>
    </Section>
  );
}
