import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { formatDate } from '../utils/time/plainDates';

export function DateTile({ date }: { date: string }): ReactNode {
  return (
    <Column align="center" style={styles.date}>
      <Text variant="numericValue">{formatDate(date, 'day')}</Text>
      <Text variant="caption">{formatDate(date, 'weekday')}</Text>
    </Column>
  );
}

interface DatedRowProps {
  date: string;
  /** Right-aligned figures, such as a duration above a cost. */
  figures: ReactNode;
  onPress(): void;
  children: ReactNode;
}

/** A row of a flight log that is grouped by month. */
export function DatedRow({ date, figures, onPress, children }: DatedRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <DateTile date={date} />
      <Column flex={1} gap={2} style={styles.description}>
        {children}
      </Column>
      <Column align="flex-end">{figures}</Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 10 },
  date: { minWidth: 30 },
  description: { paddingTop: 3 },
});
