import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HEADLINE_TOTAL_NAMES, useTotalFigures } from './useTotalFigures';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stat, StatRow } from '../../components/Stat';
import { useRecords } from '../../state/logbook/records';
import { useCountedBroughtForward } from '../../state/totals/totals';
import type { BroughtForward } from '../../utils/logbook/records';
import { formatDate } from '../../utils/time/plainDates';
import { computeTotals } from '../../utils/totals/totals';
import type { ScreenProps } from '../navigation/types';

function BroughtForwardSection({ record }: { record: BroughtForward }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCounted = useCountedBroughtForward().includes(record);
  const getFigure = useTotalFigures(computeTotals([], [record]));
  const title = record.aircraftClass
    ? t(`aircraft.classes.${record.aircraftClass}`)
    : t('totals.broughtForward.allClasses');
  return (
    <Section
      title={title}
      action={{
        label: t('common.edit'),
        accessibilityLabel: `${t('common.edit')} ${title}`,
        onPress: () => navigation.navigate('BroughtForwardForm', { broughtForwardId: record.id }),
      }}
    >
      <Card>
        {!isCounted && (
          <Banner
            tone="warning"
            title={t('totals.broughtForward.notCounted')}
            message={t('totals.broughtForward.notCountedReason')}
          />
        )}
        <Stat
          size="display"
          label={t('totals.broughtForward.asAt', { date: formatDate(record.asAtDate) })}
          value={getFigure('totalMinutes').value}
        />
        <Divider />
        <StatRow>
          {HEADLINE_TOTAL_NAMES.map(getFigure).map(({ label, value }) => (
            <Stat key={label} label={label} value={value} />
          ))}
        </StatRow>
      </Card>
    </Section>
  );
}

export function BroughtForwardScreen({ navigation }: ScreenProps<'BroughtForward'>): ReactNode {
  const { t } = useTranslation();
  const records = useRecords('broughtForward');
  const addTotals = (): void => navigation.navigate('BroughtForwardForm');
  return (
    <Screen title={t('totals.broughtForward.title')}>
      {records.length === 0 && (
        <EmptyState
          icon="book-arrow-right-outline"
          title={t('totals.broughtForward.emptyTitle')}
          message={t('totals.broughtForward.emptyMessage')}
          action={{ label: t('totals.broughtForward.add'), onPress: addTotals }}
        />
      )}
      {records.map((record) => (
        <BroughtForwardSection key={record.id} record={record} />
      ))}
      {records.length > 0 && records.every((record) => record.aircraftClass !== null) && (
        <Button
          variant="surface"
          icon="plus"
          label={t('totals.broughtForward.addAnother')}
          onPress={addTotals}
        />
      )}
      <Banner icon="information-outline" message={t('totals.broughtForward.explanation')} />
    </Screen>
  );
}
