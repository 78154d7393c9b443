import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirborneTimeFields } from './AirborneTimeFields';
import { CaptainField, TrainingMarkRow } from './crewFields';
import type { FlightSectionProps } from './useFlightForm';
import { ExpandingRows } from '../../components/forms/ExpandingRows';
import { FieldRow } from '../../components/forms/FieldRow';
import { DurationField } from '../../components/forms/figureFields';
import { StepperRow } from '../../components/forms/StepperRow';
import { TextField } from '../../components/forms/TextField';
import { formatDuration } from '../../utils/format/durations';
import { countLandings, countTakeoffs } from '../../utils/logbook/flights';
import { MAX_TEXT_LENGTHS } from '../../utils/logbook/records';

const VALIDATED_FIELD_NAMES = ['takeoff', 'landing', 'night', 'ifr', 'instrument'];

export function DetailRows({ form }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  const { control, flight, updateValues } = form;
  return (
    <ExpandingRows
      title={t('flightForm.moreDetails')}
      caption={t('flightForm.moreDetailsCaption')}
      hasError={VALIDATED_FIELD_NAMES.some((name) => name in form.formState.errors)}
    >
      <TextField
        control={control}
        name="remarks"
        label={t('flightForm.remarks')}
        placeholder={t('flightForm.remarksPlaceholder')}
        multiline
        maxLength={MAX_TEXT_LENGTHS.remarks}
      />
      {flight.rateBasis !== 'airborne' && <AirborneTimeFields form={form} />}
      <FieldRow>
        <DurationField
          control={control}
          name="night"
          label={t('flightForm.night')}
          placeholder={formatDuration(flight.nightMinutes)}
        />
        <DurationField control={control} name="ifr" label={t('flightForm.ifr')} />
        <DurationField control={control} name="instrument" label={t('flightForm.instrument')} />
      </FieldRow>
      <StepperRow
        label={t('flightForm.takeoffs')}
        value={countTakeoffs(flight)}
        onChange={(takeoffCount) => updateValues({ takeoffCount })}
      />
      <StepperRow
        label={t('flightForm.nightTakeoffs')}
        value={flight.nightTakeoffCount}
        max={countTakeoffs(flight)}
        onChange={(nightTakeoffCount) => updateValues({ nightTakeoffCount })}
      />
      <StepperRow
        label={t('flightForm.nightLandings')}
        value={flight.nightLandingCount}
        max={countLandings(flight)}
        onChange={(nightLandingCount) => updateValues({ nightLandingCount })}
      />
      {flight.capacity === 'p1' && <CaptainField form={form} />}
      {flight.capacity !== 'put' && <TrainingMarkRow form={form} />}
    </ExpandingRows>
  );
}
