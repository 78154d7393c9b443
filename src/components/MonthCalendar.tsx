import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Card } from './Card';
import type { DateLimits } from './deviceViews';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';
import { addMonths, formatDate, getMonthKey } from '../utils/time/plainDates';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps extends DateLimits {
  /** `YYYY-MM` */
  monthKey: string;
  onMonthChange(monthKey: string): void;
  selectedDate: string | null;
  /** Dates that get a dot. */
  markedDates?: Set<string>;
  onSelect(date: string): void;
}

function CalendarDay({
  date,
  selectedDate,
  markedDates,
  minDate = date,
  maxDate = date,
  onSelect,
}: MonthCalendarProps & { date: string }): ReactNode {
  const { colors } = useTheme();
  const isSelected = date === selectedDate;
  const isDisabled = date < minDate || date > maxDate;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'full')}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isSelected && { backgroundColor: colors.text },
        isDisabled && styles.disabled,
      ]}
    >
      <Text variant="numericValue" color={isSelected ? 'surface' : 'text'} style={styles.dayNumber}>
        {Number(formatDate(date, 'day'))}
      </Text>
      {markedDates?.has(date) && (
        <View style={[styles.dot, { backgroundColor: colors.warningFill }]} />
      )}
    </Touchable>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const firstDate = `${props.monthKey}-01`;
  const moveMonth = (monthCount: number): void =>
    props.onMonthChange(getMonthKey(addMonths(firstDate, monthCount)));
  return (
    <Card gap={4} style={styles.card}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <Text variant="heading">{formatDate(firstDate, 'monthYear')}</Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" align="center" style={styles.weekday}>
            {initial}
          </Text>
        ))}
      </Row>
      <Calendar
        key={firstDate}
        current={firstDate}
        firstDay={1}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={() => null}
        dayComponent={({ date }) => date && <CalendarDay {...props} date={date.dateString} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  weekdays: { paddingHorizontal: 5 },
  weekday: { flex: 1 },
  day: {
    width: '100%',
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayNumber: { fontSize: 19 },
  disabled: { opacity: 0.3 },
  dot: { position: 'absolute', bottom: 4, width: 5, height: 5, borderRadius: 3 },
});
