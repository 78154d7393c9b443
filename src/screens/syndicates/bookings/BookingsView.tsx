import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingRow } from './BookingRow';
import { DayTimeline } from './DayTimeline';
import { WeekStrip } from './WeekStrip';
import { ListCard } from '../../../components/Card';
import { FloatingButton } from '../../../components/FloatingButton';
import { QueryContent } from '../../../components/QueryContent';
import { Sheet } from '../../../components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radii } from '../../../components/theme/metrics';
import { useProfile } from '../../../state/account/profile';
import { useBookingsQuery } from '../../../state/syndicates/bookings';
import { listBookedDates, suggestPeriod } from '../../../utils/syndicates/timeline';
import type { Booking, Syndicate } from '../../../utils/syndicates/types';

interface DayProps {
  syndicate: Syndicate;
  date: string;
}

export function BookButton({ syndicate, date }: DayProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: bookings = [] } = useBookingsQuery(syndicate.id, date);

  function openForm(): void {
    const period = suggestPeriod(bookings, date, Date.now());
    navigation.navigate('BookingForm', { syndicate, period });
  }

  return <FloatingButton icon="plus" label={t('syndicates.bookings.book')} onPress={openForm} />;
}

export function BookingsView({
  syndicate,
  date,
  onDateChange,
}: DayProps & { onDateChange(date: string): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useProfile()?.id;
  const query = useBookingsQuery(syndicate.id, date);
  const [viewedBooking, setViewedBooking] = useState<Booking | null>(null);

  function openBooking(booking: Booking): void {
    const isOwn = booking.kind === 'flight' && booking.member?.id === userId;
    if (isOwn || syndicate.role === 'admin') {
      navigation.navigate('BookingForm', { syndicate, period: booking, booking });
    } else {
      setViewedBooking(booking);
    }
  }

  return (
    <>
      <WeekStrip
        syndicateId={syndicate.id}
        date={date}
        bookedDates={new Set(query.data?.flatMap(listBookedDates))}
        onChange={onDateChange}
      />
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={400} radius={radii.card} />
          </Skeleton>
        }
      >
        {(bookings) => (
          <DayTimeline
            date={date}
            bookings={bookings}
            onBookingPress={openBooking}
            onGapPress={(period) => navigation.navigate('BookingForm', { syndicate, period })}
          />
        )}
      </QueryContent>
      {viewedBooking && (
        <Sheet
          title={t('syndicates.bookings.planTitle', { registration: syndicate.registration })}
          onClose={() => setViewedBooking(null)}
        >
          <ListCard>
            <BookingRow booking={viewedBooking} />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
