import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/theme/colors';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useDurationFormatter } from '../../state/preferences';
import { formatNumber } from '../../utils/format/numbers';
import { joinDetails } from '../../utils/format/text';
import { describeRoute } from '../../utils/logbook/flightLabels';
import type { Flight } from '../../utils/logbook/records';
import {
  type FlightIssue,
  type ImportPlan,
  listNewFlightIssues,
} from '../../utils/logbookImport/importPlan';
import type { ParsedLogbook } from '../../utils/logbookImport/parseFlights';
import { describeRowIssue, type RowIssue } from '../../utils/logbookImport/rowIssues';
import { formatDate } from '../../utils/time/plainDates';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 50;

interface PagedSectionProps<Item> {
  title: string;
  items: Item[];
  ItemRow(props: { item: Item }): ReactNode;
}

function PagedSection<Item>({ title, items, ItemRow }: PagedSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title} detail={formatNumber(items.length)}>
      <ListCard>
        {items.slice(0, visibleCount).map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
        {items.length > visibleCount && (
          <Column style={styles.row}>
            <LinkButton
              label={t('logbookImport.rows.showMore')}
              accessibilityLabel={joinDetails(t('logbookImport.rows.showMore'), title)}
              onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
            />
          </Column>
        )}
      </ListCard>
    </Section>
  );
}

/** An `item` with only a line number is a totals or heading row. */
function IssueRow({ item }: { item: RowIssue | FlightIssue | { lineNumber: number } }): ReactNode {
  const { t } = useTranslation();
  const issue = 'reason' in item ? item : null;
  const flight = 'flight' in item ? item.flight : null;
  const issueTone: Tone = issue?.isSkipped ? 'danger' : 'warning';
  return (
    <Row gap={12} accessible style={styles.row}>
      <Column flex={1}>
        {flight && (
          <Text variant="bodyMedium">
            {joinDetails(formatDate(flight.date), flight.registration)}
          </Text>
        )}
        <Text variant="caption" color={flight ? 'textSecondary' : 'text'}>
          {issue ? describeRowIssue(issue) : t('logbookImport.rows.summaryRow')}
        </Text>
      </Column>
      <Badge
        label={t('logbookImport.rows.line', { lineNumber: item.lineNumber })}
        tone={issue ? issueTone : 'neutral'}
      />
    </Row>
  );
}

function PreviewFlightRow({ item: flight }: { item: Flight }): ReactNode {
  const { t } = useTranslation();
  const findAirfield = useAirfieldFinder();
  const formatHours = useDurationFormatter();
  return (
    <ListRow
      title={describeRoute(flight, findAirfield)}
      caption={joinDetails(
        formatDate(flight.date),
        flight.registration,
        t(`logbook.capacities.${flight.capacity}`),
      )}
      trailing={<Text variant="numericValue">{formatHours(flight.blockMinutes)}</Text>}
    />
  );
}

export function IssueLists({
  logbook,
  plan,
}: {
  logbook: ParsedLogbook;
  plan: ImportPlan;
}): ReactNode {
  const { t } = useTranslation();
  const skippedRows = [
    ...logbook.issues.filter((issue) => issue.isSkipped),
    ...logbook.summaryLineNumbers.map((lineNumber) => ({ lineNumber })),
  ];
  return (
    <>
      <PagedSection
        title={t('logbookImport.rows.skipped')}
        items={skippedRows}
        ItemRow={IssueRow}
      />
      <PagedSection
        title={t('logbookImport.rows.flagged')}
        items={listNewFlightIssues(logbook, plan)}
        ItemRow={IssueRow}
      />
    </>
  );
}

export function FlightLists({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  return (['newFlights', 'duplicateFlights'] as const).map((name) => (
    <PagedSection
      key={name}
      title={t(`logbookImport.rows.${name}`)}
      items={[...plan[name]].reverse()}
      ItemRow={PreviewFlightRow}
    />
  ));
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
