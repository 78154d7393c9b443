import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingRow } from './BookingRow';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { QueryContent } from '../../../components/QueryContent';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useBookingsQuery } from '../../../state/syndicates/bookings';
import { listBookedDates } from '../../../utils/syndicates/timeline';
import type { Booking } from '../../../utils/syndicates/types';
import { formatDate, getMonthKey } from '../../../utils/time/plainDates';

interface MonthSheetProps {
  syndicateId: string;
  date: string;
  onSelect(date: string): void;
  onClose(): void;
}

export function MonthSheet({ syndicateId, date, onSelect, onClose }: MonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const [monthKey, setMonthKey] = useState(getMonthKey(date));
  const query = useBookingsQuery(syndicateId, monthKey);

  function selectDate(selectedDate: string): void {
    onClose();
    onSelect(selectedDate);
  }

  function renderAgenda(bookings: Booking[]): ReactNode {
    const rows = bookings.flatMap((booking) => {
      const firstDate = listBookedDates(booking).find((day) => getMonthKey(day) === monthKey);
      return firstDate
        ? [<BookingRow key={booking.id} booking={booking} onPress={() => selectDate(firstDate)} />]
        : [];
    });
    if (rows.length > 0) return <ListCard>{rows}</ListCard>;
    const month = formatDate(monthKey, 'month');
    return (
      <Banner icon="calendar-check-outline" message={t('syndicates.bookings.noneIn', { month })} />
    );
  }

  return (
    <Sheet
      title={t('syndicates.bookings.calendar')}
      toolbar={
        <Text variant="caption" style={{ paddingLeft: 4 }}>
          {t('syndicates.bookings.calendarHint')}
        </Text>
      }
      onClose={onClose}
    >
      <MonthCalendar
        monthKey={monthKey}
        onMonthChange={setMonthKey}
        selectedDate={date}
        markedDates={new Set(query.data?.flatMap(listBookedDates))}
        onSelect={selectDate}
      />
      <QueryContent query={query}>{renderAgenda}</QueryContent>
    </Sheet>
  );
}
