import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldTiles } from './AirfieldTiles';
import { MovementCard } from './MovementCard';
import { MovementContent } from './MovementContent';
import { MovementFacts } from './MovementFacts';
import { DestructiveButton } from '../../components/destructiveActions';
import { Screen } from '../../components/Screen';
import { Stat } from '../../components/Stat';
import { useBookOutsQuery, useCancelBookOutMutation } from '../../state/ppr/bookOuts';
import { getShortName } from '../../utils/airfields/names';
import { formatDuration } from '../../utils/format/durations';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { getBookOutState } from '../../utils/ppr/bookOutStates';
import type { BookOut } from '../../utils/ppr/types';
import { formatClockTime } from '../../utils/time/clockTimes';
import { getUkDate } from '../../utils/time/ukTime';
import type { ScreenProps } from '../navigation/types';

const BADGES = {
  expected: { tone: 'success', icon: 'check' },
  departed: { tone: 'success', icon: 'airplane-takeoff' },
  cancelled: { tone: 'neutral', icon: 'minus' },
} as const;

function BookOutCard({ bookOut }: { bookOut: BookOut }): ReactNode {
  const { t } = useTranslation();
  const { etd, enduranceMinutes } = bookOut;
  const state = getBookOutState(bookOut);
  return (
    <MovementCard
      movement={bookOut}
      date={getUkDate(etd)}
      badge={{ ...BADGES[state], label: t(`ppr.bookOut.states.${state}`) }}
      timeStats={
        <>
          <Stat label={t('ppr.fields.depart')} value={formatClockTime(etd, 'uk')} />
          <Stat
            label={t('ppr.fields.endurance')}
            value={enduranceMinutes ? formatDuration(enduranceMinutes) : UNKNOWN_VALUE}
          />
        </>
      }
    />
  );
}

function CancelButton({ bookOut }: { bookOut: BookOut }): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCancelBookOutMutation();
  return (
    <DestructiveButton
      label={t('ppr.bookOut.cancel')}
      title={t('ppr.bookOut.cancelTitle')}
      message={t('ppr.bookOut.cancelMessage', { name: getShortName(bookOut.airfield) })}
      cancelLabel={t('ppr.detail.keep')}
      doneMessage={t('ppr.bookOut.cancelled')}
      isBusy={cancellation.isPending}
      sendRequest={() => cancellation.mutateAsync(bookOut.id)}
    />
  );
}

export function SentBookOutScreen({ route }: ScreenProps<'SentBookOut'>): ReactNode {
  const { t } = useTranslation();
  const query = useBookOutsQuery();
  return (
    <Screen title={t('ppr.bookOut.title')}>
      <MovementContent kind="bookOut" query={query} movementId={route.params.bookOutId}>
        {(bookOut) => (
          <>
            <BookOutCard bookOut={bookOut} />
            <AirfieldTiles airfield={bookOut.airfield} canBookOut={bookOut.isCancelled} />
            <MovementFacts title={t('ppr.bookOut.details')} movement={bookOut} />
            {getBookOutState(bookOut) === 'expected' && <CancelButton bookOut={bookOut} />}
          </>
        )}
      </MovementContent>
    </Screen>
  );
}
