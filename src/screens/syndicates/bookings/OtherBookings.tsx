import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingRow } from './BookingRow';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useBookingsQuery } from '../../../state/syndicates/bookings';
import { parsePeriodValues, type PeriodValues } from '../../../utils/syndicates/bookingForm';
import { filterOverlapping, getDaysPeriod } from '../../../utils/syndicates/timeline';

interface OtherBookingsProps {
  syndicateId: string;
  bookingId: string;
  values: PeriodValues;
}

/** Who else has the aircraft on the days in `values`, with the clashes first. */
export function OtherBookings({ syndicateId, bookingId, values }: OtherBookingsProps): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = values;
  const { data: bookings = [] } = useBookingsQuery(syndicateId, startDate, endDate);
  const otherBookings = filterOverlapping(bookings, getDaysPeriod(startDate, endDate)).filter(
    ({ id }) => id !== bookingId,
  );
  if (otherBookings.length === 0) return null;

  const period = parsePeriodValues(values);
  const clashes = period ? filterOverlapping(otherBookings, period) : [];
  const clashProps = {
    tone: 'danger',
    trailing: <Badge tone="danger" label={t('syndicates.bookings.clash')} />,
  } as const;
  return (
    <Section title={t('syndicates.bookings.alsoBooked')}>
      <ListCard>
        {[...new Set([...clashes, ...otherBookings])].map((booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            {...(clashes.includes(booking) && clashProps)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
