import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictChoice } from './ConflictChoice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useSyncProblems } from '../../state/logbook/records';
import type { StoredRecord } from '../../state/logbook/storedRecords';
import { joinDetails } from '../../utils/format/text';
import { describeRoute } from '../../utils/logbook/flightLabels';
import { listFieldLabels } from '../../utils/logbook/recordDifferences';
import type { LogbookRecord } from '../../utils/logbook/records';
import { formatDate } from '../../utils/time/plainDates';
import type { ScreenProps } from '../navigation/types';

// The rest appear as these are resolved.
const MAX_VISIBLE_PROBLEMS = 30;

function describeRecord(record: LogbookRecord): string {
  return joinDetails(
    'date' in record && formatDate(record.date),
    'registration' in record && record.registration,
    'description' in record && record.description,
    'name' in record && record.name,
  );
}

function getUndeletedVersion({ record, sync }: StoredRecord): LogbookRecord | null {
  return record ?? (sync.status === 'conflict' ? sync.serverChange.record : null);
}

function RecordHeading({ stored }: { stored: StoredRecord }): ReactNode {
  const { t } = useTranslation();
  const findAirfield = useAirfieldFinder();
  const record = getUndeletedVersion(stored);
  return (
    <Column>
      <Text variant="heading">
        {record && 'departure' in record
          ? describeRoute(record, findAirfield)
          : t(`sync.kinds.${stored.kind}`)}
      </Text>
      {record && <Text variant="caption">{describeRecord(record)}</Text>}
    </Column>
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
          <RecordHeading stored={problem} />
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
