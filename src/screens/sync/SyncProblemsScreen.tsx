import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictChoice } from './ConflictChoice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSyncProblems } from '../../state/logbook/records';
import type { StoredRecord } from '../../state/logbook/storedRecords';
import { joinDetails } from '../../utils/format/text';
import { listFieldLabels } from '../../utils/logbook/recordDifferences';
import { formatDate } from '../../utils/time/plainDates';
import type { ScreenProps } from '../navigation/types';

// The rest appear as these are resolved.
const MAX_VISIBLE_PROBLEMS = 30;

function describeRecord({ record: localRecord, sync }: StoredRecord): string {
  const record = localRecord ?? (sync.status === 'conflict' ? sync.serverChange.record : null);
  if (!record) return '';
  return joinDetails(
    'date' in record && formatDate(record.date),
    'registration' in record && record.registration,
    'description' in record && record.description,
    'name' in record && record.name,
  );
}

export function SyncProblemsScreen({ navigation }: ScreenProps<'SyncProblems'>): ReactNode {
  const { t } = useTranslation();
  const problems = useSyncProblems();

  function editRecord({ kind, id }: StoredRecord): void {
    if (kind === 'flight') navigation.navigate('FlightForm', { flightId: id });
    if (kind === 'aircraft') navigation.navigate('AircraftForm', { aircraftId: id });
    if (kind === 'expense') navigation.navigate('ExpenseForm', { expenseId: id });
    if (kind === 'qualification') navigation.navigate('QualificationForm', { qualificationId: id });
    if (kind === 'broughtForward') {
      navigation.navigate('BroughtForwardForm', { broughtForwardId: id });
    }
  }

  return (
    <Screen title={t('sync.title')}>
      {problems.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('sync.noProblemsTitle')}
          message={t('sync.noProblemsMessage')}
        />
      )}
      {problems.slice(0, MAX_VISIBLE_PROBLEMS).map((problem) => (
        <Card key={problem.id}>
          <Text variant="heading">
            {joinDetails(t(`sync.kinds.${problem.kind}`), describeRecord(problem))}
          </Text>
          {problem.sync.status === 'conflict' && (
            <ConflictChoice stored={problem} conflict={problem.sync} />
          )}
          {problem.sync.status === 'rejected' && (
            <>
              <Text color="textSecondary">
                {t('sync.rejected', {
                  fields: listFieldLabels(problem.sync.fieldNames).join(', '),
                })}
              </Text>
              <Button
                variant="secondary"
                label={t('common.edit')}
                onPress={() => editRecord(problem)}
              />
            </>
          )}
        </Card>
      ))}
    </Screen>
  );
}
