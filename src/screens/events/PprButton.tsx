import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToday } from '../../state/clock';
import { type FlyIn, getFirstVisit } from '../../utils/events/flyIns';
import { MAX_DAYS_AHEAD } from '../../utils/ppr/formTimes';
import { addDays, formatDate } from '../../utils/time/plainDates';

/** Disabled, with the opening date as its label, while `flyIn` is too far ahead for a request. */
export function PprButton({ flyIn }: { flyIn: FlyIn }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const openingDate = addDays(flyIn.startDate, -MAX_DAYS_AHEAD);
  const isOpen = openingDate <= today;
  return (
    <Button
      label={
        isOpen
          ? t('ppr.titles.ppr')
          : t('events.detail.pprOpens', { date: formatDate(openingDate) })
      }
      isDisabled={!isOpen}
      onPress={() => navigation.navigate('RequestPpr', getFirstVisit(flyIn, today))}
    />
  );
}
