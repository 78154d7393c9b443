import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BroughtForwardFields } from './BroughtForwardFields';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { FieldError } from '../../components/forms/FieldError';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectRow } from '../../components/forms/SelectRow';
import { Text } from '../../components/Text';
import { useToday } from '../../state/clock';
import { useRecordEditor } from '../../state/logbook/recordEditor';
import { useRecords } from '../../state/logbook/records';
import { AIRCRAFT_CLASSES } from '../../utils/logbook/records';
import { addDays } from '../../utils/time/plainDates';
import {
  broughtForwardFormSchema,
  getBroughtForwardFormValues,
} from '../../utils/totals/broughtForwardForm';
import { isBroughtForward, isClassMatch } from '../../utils/totals/totals';
import { useRecordFormActions } from '../logbook/useRecordFormActions';
import type { ScreenProps } from '../navigation/types';

const FLOWN_CLASSES = AIRCRAFT_CLASSES.filter((aircraftClass) => aircraftClass !== 'simulator');

export function BroughtForwardFormScreen({ route }: ScreenProps<'BroughtForwardForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const flights = useRecords('flight');
  const editor = useRecordEditor('broughtForward', route.params?.broughtForwardId);
  const { existing } = editor;
  const otherRecords = useRecords('broughtForward').filter(({ id }) => id !== existing?.id);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(broughtForwardFormSchema),
    // The default date precedes every logged flight, so that none drops out of the hours.
    defaultValues: getBroughtForwardFormValues(
      existing ?? { asAtDate: addDays(flights.at(-1)?.date ?? today, -1) },
    ),
  });
  const { saveAndLeave, deleteAndLeave } = useRecordFormActions(editor, formState.isDirty);
  const dateField = useController({ control, name: 'asAtDate' }).field;
  const classField = useController({ control, name: 'aircraftClass' }).field;
  const coverage = [{ asAtDate: dateField.value, aircraftClass: classField.value }];
  const coveredFlightCount = flights.filter((flight) => isBroughtForward(flight, coverage)).length;

  const submitTotals = handleSubmit(async (values) => {
    // An overlap that came from another phone must not block a correction of the hours.
    const createsOverlap =
      values.aircraftClass !== existing?.aircraftClass &&
      otherRecords.some((record) => isClassMatch(record.aircraftClass, values.aircraftClass));
    if (createsOverlap) {
      setError('aircraftClass', { message: t('totals.broughtForward.classOverlap') });
      return;
    }
    await saveAndLeave(
      { ...values, id: existing?.id ?? randomUUID() },
      t('totals.broughtForward.saved'),
    );
  });

  return (
    <FormScreen
      title={t('logbook.broughtForward')}
      submit={{
        label: t('totals.broughtForward.save'),
        onPress: submitTotals,
        isBusy: formState.isSubmitting,
      }}
      submitCount={formState.submitCount}
    >
      <ListCard>
        <DateField
          label={t('totals.broughtForward.asAtDate')}
          maxDate={today}
          value={dateField.value}
          onChange={dateField.onChange}
        />
        <SelectRow
          title={t('totals.broughtForward.covers')}
          options={[
            { value: null, label: t('totals.broughtForward.allClasses') },
            ...FLOWN_CLASSES.map((value) => ({ value, label: t(`aircraft.classes.${value}`) })),
          ]}
          value={classField.value}
          onChange={classField.onChange}
        />
      </ListCard>
      <FieldError message={formState.errors.aircraftClass?.message} />
      {coveredFlightCount > 0 && (
        <Banner
          icon="information-outline"
          message={t('totals.broughtForward.coveredFlights', { count: coveredFlightCount })}
        />
      )}
      <BroughtForwardFields control={control} />
      <Text variant="caption" align="center">
        {t('totals.broughtForward.explanation')}
      </Text>
      {existing && (
        <Button
          variant="destructive"
          label={t('totals.broughtForward.remove')}
          onPress={() => deleteAndLeave(existing, t('totals.broughtForward.removed'))}
        />
      )}
    </FormScreen>
  );
}
