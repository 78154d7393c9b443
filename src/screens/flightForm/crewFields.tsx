/** Fields that sit under the role when it calls for them, and otherwise under More details. */

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSectionProps } from './useFlightForm';
import { SelectRow } from '../../components/forms/SelectRow';
import { TextField } from '../../components/forms/TextField';
import { type Capacity, type Flight, MAX_TEXT_LENGTHS } from '../../utils/logbook/records';

const CAPTAIN_LABEL_KEYS = {
  p1: 'captain',
  put: 'instructor',
  p1s: 'examiner',
  p2: 'captain',
  instructor: 'captain',
  passenger: 'captain',
} as const;

export function isOwnCaptain(capacity: Capacity): boolean {
  return capacity === 'p1' || capacity === 'instructor';
}

export function CaptainField({ form }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  const { capacity } = form.values;
  return (
    <TextField
      control={form.control}
      name="captain"
      label={t(`flightForm.${CAPTAIN_LABEL_KEYS[capacity]}`)}
      placeholder={t(isOwnCaptain(capacity) ? 'flightForm.self' : 'account.profile.name')}
      autoCapitalize="words"
      maxLength={MAX_TEXT_LENGTHS.captain}
    />
  );
}

export function TrainingMarkRow({ form }: FlightSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectRow<Flight['trainingMark']>
      title={t('flightForm.trainingMark')}
      options={[
        { value: null, label: t('common.none') },
        { value: 'refresher', label: t('logbook.trainingMarks.refresher') },
        { value: 'test', label: t('logbook.trainingMarks.test') },
      ]}
      value={form.values.trainingMark}
      onChange={(trainingMark) => form.updateValues({ trainingMark })}
    />
  );
}
