import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingBlock } from './BookingBlock';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { Touchable } from '../../../components/Touchable';
import { useNowMs } from '../../../state/clock';
import {
  filterOverlapping,
  findFreePeriod,
  getDaysPeriod,
  getDisplayedInterval,
} from '../../../utils/syndicates/timeline';
import type { Booking, BookingPeriod } from '../../../utils/syndicates/types';
import { formatClockTime } from '../../../utils/time/clockTimes';
import { MS_PER_HOUR } from '../../../utils/time/plainDates';

const HOUR_HEIGHT = MIN_TOUCH_SIZE;
const LABEL_WIDTH = 46;

interface DayTimelineProps {
  date: string;
  /** In time order. It may include other days. */
  bookings: Booking[];
  onBookingPress(booking: Booking): void;
  onGapPress(period: BookingPeriod): void;
}

interface HourRowProps {
  hourMs: number;
  /** The first free period from `hourMs` on. The row is a button if that starts within it. */
  freePeriod: BookingPeriod;
  onPress(period: BookingPeriod): void;
}

function HourRow({ hourMs, freePeriod, onPress }: HourRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const slotStyle = [styles.slot, { borderColor: colors.border }];
  const time = formatClockTime(freePeriod.startsAt, 'uk');
  return (
    <View style={styles.hour}>
      <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.2} style={styles.hourLabel}>
        {formatClockTime(hourMs, 'uk')}
      </Text>
      {Date.parse(freePeriod.startsAt) < hourMs + MS_PER_HOUR ? (
        <Touchable
          aria-label={t('syndicates.bookings.bookFrom', { time })}
          onPress={() => onPress(freePeriod)}
          style={slotStyle}
        >
          {({ pressed }) =>
            pressed && <View style={{ flex: 1, backgroundColor: colors.warningTint }} />
          }
        </Touchable>
      ) : (
        <View style={slotStyle} />
      )}
    </View>
  );
}

export function DayTimeline({
  date,
  bookings,
  onBookingPress,
  onGapPress,
}: DayTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const dayBookings = filterOverlapping(bookings, getDaysPeriod(date));
  const { startMs, endMs } = getDisplayedInterval(date, dayBookings);
  const hoursMs = Array.from(
    { length: (endMs - startMs) / MS_PER_HOUR },
    (_, index) => startMs + index * MS_PER_HOUR,
  );
  const getOffset = (timestampMs: number): number =>
    ((Math.min(Math.max(timestampMs, startMs), endMs) - startMs) / MS_PER_HOUR) * HOUR_HEIGHT;

  return (
    <Card style={styles.card}>
      <View>
        {hoursMs.map((hourMs) => (
          <HourRow
            key={hourMs}
            hourMs={hourMs}
            freePeriod={findFreePeriod(bookings, hourMs, nowMs)}
            onPress={onGapPress}
          />
        ))}
        {nowMs > startMs && nowMs < endMs && (
          <View style={[styles.nowLine, { top: getOffset(nowMs), backgroundColor: colors.link }]}>
            <View style={[styles.nowDot, { backgroundColor: colors.link }]} />
          </View>
        )}
        {dayBookings.map((booking) => {
          const top = getOffset(Date.parse(booking.startsAt));
          return (
            <View key={booking.id} style={[styles.booking, { top }]}>
              <BookingBlock
                booking={booking}
                height={getOffset(Date.parse(booking.endsAt)) - top}
                onPress={() => onBookingPress(booking)}
              />
            </View>
          );
        })}
      </View>
      <Text variant="caption" align="center">
        {t('syndicates.bookings.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 20, paddingHorizontal: 14 },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row' },
  hourLabel: { width: LABEL_WIDTH, marginTop: -9, fontSize: 12 },
  slot: { flex: 1, borderTopWidth: 1 },
  booking: { position: 'absolute', left: LABEL_WIDTH, right: 0 },
  nowLine: {
    position: 'absolute',
    left: LABEL_WIDTH - 4,
    right: 0,
    height: 2,
    pointerEvents: 'none',
  },
  nowDot: { width: 8, height: 8, borderRadius: 4, marginTop: -3, marginLeft: -4 },
});
