import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { Touchable } from '../../../components/Touchable';
import { useProfile } from '../../../state/account/profile';
import { joinDetails } from '../../../utils/format/text';
import { formatPeriodTimes, getBookingTitle } from '../../../utils/syndicates/labels';
import type { Booking } from '../../../utils/syndicates/types';

const MIN_HEIGHT = 22;
const TWO_LINE_HEIGHT = 56;
const THREE_LINE_HEIGHT = 76;

const BLOCK_COLORS = {
  own: { background: 'accent', foreground: 'onAccent' },
  other: { background: 'surfaceMuted', foreground: 'text' },
  maintenance: { background: 'dangerTint', foreground: 'danger' },
} as const;

interface BookingBlockProps {
  booking: Booking;
  height: number;
  onPress(): void;
}

export function BookingBlock({ booking, height, onPress }: BookingBlockProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const userId = useProfile()?.id;
  const isMaintenance = booking.kind === 'maintenance';
  const ownership = booking.member?.id === userId ? 'own' : 'other';
  const { background, foreground } = BLOCK_COLORS[isMaintenance ? 'maintenance' : ownership];
  return (
    <Touchable
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - height) / 2)}
      onPress={() => onPress()}
      style={[
        styles.block,
        height < TWO_LINE_HEIGHT * fontScale && styles.singleLine,
        // Shorter than its slot, which separates back-to-back bookings.
        { height: Math.max(height, MIN_HEIGHT) - 2, backgroundColor: colors[background] },
      ]}
    >
      <Row gap={6} style={styles.title}>
        {isMaintenance && <Icon name="wrench-outline" size={16} color={foreground} />}
        <Text variant="bodyStrong" color={foreground} numberOfLines={1}>
          {getBookingTitle(booking, userId)}
        </Text>
      </Row>
      <Text
        variant="caption"
        color={foreground}
        numberOfLines={height < THREE_LINE_HEIGHT * fontScale ? 1 : 2}
      >
        {joinDetails(formatPeriodTimes(booking), booking.note)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 10, overflow: 'hidden' },
  singleLine: { paddingVertical: 0, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { maxWidth: '70%' },
});
