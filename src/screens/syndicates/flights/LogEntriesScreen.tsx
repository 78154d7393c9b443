import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingsRows } from './ReadingsRows';
import { useReadingsForm } from './useReadingsForm';
import { ListCard } from '../../../components/Card';
import { FieldError } from '../../../components/forms/FieldError';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { Section } from '../../../components/Section';
import { attemptLocalSave, showToast } from '../../../components/toast';
import { useAirfieldFinder } from '../../../state/logbook/airfieldFinder';
import { useLogbook } from '../../../state/logbook/records';
import { useDurationFormatter } from '../../../state/preferences';
import { useCharges } from '../../../state/syndicates/charges';
import { logEntries } from '../../../state/syndicates/flights';
import { describeRoute } from '../../../utils/logbook/flightLabels';
import type { Flight } from '../../../utils/logbook/records';
import { estimateCharge } from '../../../utils/syndicates/charges';
import { listDayCharges, listUnloggedEntries } from '../../../utils/syndicates/logbookLinks';
import { collectReadings, createReadingsFormValues } from '../../../utils/syndicates/readingsForm';
import { formatDate } from '../../../utils/time/plainDates';
import type { ScreenProps } from '../../navigation/types';

export function LogEntriesScreen({ route }: ScreenProps<'SyndicateLogEntries'>): ReactNode {
  const { t } = useTranslation();
  const { syndicate, date } = route.params;
  const logbook = useLogbook();
  const charges = useCharges();
  const findAirfield = useAirfieldFinder();
  const formatHours = useDurationFormatter();
  const [id] = useState(() => randomUUID());
  const [entries] = useState(() =>
    listUnloggedEntries(logbook.getRecords('flight'), charges, syndicate)
      .filter((entry) => entry.date === date)
      .reverse(),
  );
  const [legs, setLegs] = useState(entries);
  const form = useReadingsForm(collectReadings(legs), listDayCharges(charges, syndicate, date));
  const estimate = form.readings && estimateCharge(syndicate, { ...form.readings, id, date });
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  /** The values that came from the entries follow the selection. Typed values stay. */
  function selectEntry(toggled: Flight, isSelected: boolean): void {
    const selected = entries.filter((leg) => (leg === toggled ? isSelected : legs.includes(leg)));
    const values = createReadingsFormValues(collectReadings(selected));
    values.meterStart ||= form.values.meterStart;
    for (const name of ['meterStart', 'meterEnd', 'fuelPaidGbp'] as const) {
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue: values[name] });
    }
    setLegs(selected);
  }

  const submitFlight = form.handleSubmit(async () => {
    if (!estimate || legs.length === 0) return;
    if (!(await attemptLocalSave(logEntries(logbook, legs, estimate)))) return;
    showToast(t('flightForm.saved'));
    leaveForm();
  });

  return (
    <FormScreen
      title={t('syndicates.log.action')}
      submit={{
        label: t('flightForm.save'),
        isBusy: form.formState.isSubmitting,
        onPress: submitFlight,
      }}
      submitCount={form.formState.submitCount}
    >
      <Section title={t('syndicates.log.entries')} detail={formatDate(date)}>
        <ListCard>
          {entries.map((entry) => (
            <SwitchRow
              key={entry.id}
              title={describeRoute(entry, findAirfield)}
              caption={t('flightForm.flightTime', { duration: formatHours(entry.blockMinutes) })}
              value={legs.includes(entry)}
              onChange={(isSelected) => selectEntry(entry, isSelected)}
            />
          ))}
        </ListCard>
        {legs.length === 0 && <FieldError message={t('syndicates.log.entriesRequired')} />}
      </Section>
      <Section title={syndicate.name}>
        <ListCard>
          <ReadingsRows
            form={form}
            syndicate={syndicate}
            estimate={estimate}
            isNew={!charges.some((charge) => charge.id === id)}
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
