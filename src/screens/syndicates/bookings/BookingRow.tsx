import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useProfile } from '../../../state/account/profile';
import { formatPeriod, getBookingTitle } from '../../../utils/syndicates/labels';
import type { Booking } from '../../../utils/syndicates/types';

interface BookingRowProps extends Pick<ListRowProps, 'tone' | 'trailing' | 'onPress'> {
  booking: Booking;
}

export function BookingRow({ booking, ...row }: BookingRowProps): ReactNode {
  const userId = useProfile()?.id;
  return (
    <ListRow
      icon={booking.kind === 'maintenance' ? 'wrench-outline' : 'airplane'}
      title={getBookingTitle(booking, userId)}
      caption={`${formatPeriod(booking)}\n${booking.note}`.trim()}
      {...row}
    />
  );
}
