import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthSheet } from './MonthSheet';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE, radii } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../state/clock';
import { joinDetails } from '../../../utils/format/text';
import { DAYS_PER_WEEK, listWeekDates } from '../../../utils/syndicates/timeline';
import { addDays, formatDate } from '../../../utils/time/plainDates';

const WEEK_STEPS = [
  { name: 'previousWeek', icon: 'chevron-left', dayCount: -DAYS_PER_WEEK },
  { name: 'nextWeek', icon: 'chevron-right', dayCount: DAYS_PER_WEEK },
] as const;

interface DayCellProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isBooked: boolean;
  onPress(): void;
}

function DayCell({ date, isSelected, isToday, isBooked, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unselectedColor = isToday ? 'link' : undefined;
  const color = isSelected ? 'surface' : unselectedColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDate(date, 'full'),
        isBooked && t('syndicates.bookings.hasBookings'),
      )}
      onPress={() => onPress()}
      style={[styles.day, isSelected && { backgroundColor: colors.text }]}
    >
      <Text variant="caption" color={color} numberOfLines={1} style={styles.weekday}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="numericValue" color={color}>
        {Number(formatDate(date, 'day'))}
      </Text>
      <View style={[styles.dot, isBooked && { backgroundColor: colors.warningFill }]} />
    </Touchable>
  );
}

interface WeekStripProps {
  syndicateId: string;
  date: string;
  bookedDates: Set<string>;
  onChange(date: string): void;
}

export function WeekStrip({ syndicateId, date, bookedDates, onChange }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const month = formatDate(date, 'monthYear');
  return (
    <Column>
      <Row gap={0} style={styles.header}>
        <Touchable
          aria-label={t('syndicates.bookings.showMonth', { month })}
          onPress={() => setIsMonthOpen(true)}
          style={styles.month}
        >
          <Text variant="bodyStrong">{month}</Text>
          <Icon name="chevron-down" size={20} color="textSecondary" />
        </Touchable>
        {date !== today && <LinkButton label={t('common.today')} onPress={() => onChange(today)} />}
        {WEEK_STEPS.map(({ name, icon, dayCount }) => (
          <Touchable
            key={name}
            aria-label={t(`syndicates.bookings.${name}`)}
            onPress={() => onChange(addDays(date, dayCount))}
            style={styles.step}
          >
            <Icon name={icon} size={24} />
          </Touchable>
        ))}
      </Row>
      <Row role="radiogroup" aria-label={month} gap={0}>
        {listWeekDates(date).map((weekDate) => (
          <DayCell
            key={weekDate}
            date={weekDate}
            isSelected={weekDate === date}
            isToday={weekDate === today}
            isBooked={bookedDates.has(weekDate)}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </Row>
      {isMonthOpen && (
        <MonthSheet
          syndicateId={syndicateId}
          date={date}
          onSelect={onChange}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -10, marginBottom: -2 },
  month: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  step: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { flex: 1, paddingVertical: 6, borderRadius: radii.button, alignItems: 'center' },
  weekday: { fontSize: 12 },
  dot: { width: 5, height: 5, borderRadius: 3 },
});
