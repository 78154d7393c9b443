import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightForm } from './FlightForm';
import { useToday } from '../../state/clock';
import { useAircraftByRecentUse } from '../../state/logbook/aircraft';
import { useRecordEditor } from '../../state/logbook/recordEditor';
import { useRecords } from '../../state/logbook/records';
import { createNextFlight } from '../../utils/logbook/flightDrafts';
import type { Flight } from '../../utils/logbook/records';
import type { ScreenProps } from '../navigation/types';

export function FlightFormScreen({ route }: ScreenProps<'FlightForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const flights = useRecords('flight');
  const fleet = useAircraftByRecentUse();
  const { existing, saveRecord } = useRecordEditor('flight', route.params?.flightId);
  const [initialFlight, setInitialFlight] = useState(
    () =>
      existing ??
      route.params?.draft ??
      createNextFlight({ id: randomUUID(), date: today }, { flights, fleet }),
  );

  /** Continues from `saved` even if it is an old flight, as when a paper logbook is copied in. */
  function startNextFlight(saved: Flight): void {
    const history = {
      flights: [saved, ...flights],
      fleet: fleet.filter((aircraft) => aircraft.registration === saved.registration),
    };
    setInitialFlight(createNextFlight({ id: randomUUID(), date: saved.date }, history));
  }

  return (
    <FlightForm
      key={initialFlight.id}
      title={t(existing ? 'flightForm.editTitle' : 'flightForm.addTitle')}
      submitLabel={t('flightForm.save')}
      initialFlight={initialFlight}
      saveFlight={saveRecord}
      onAddAnother={existing ? undefined : startNextFlight}
    />
  );
}
