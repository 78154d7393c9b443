import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlyInRow } from './FlyInRow';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Section } from '../../components/Section';
import { useToday } from '../../state/clock';
import type { FlyIn } from '../../utils/events/flyIns';
import { listDates } from '../../utils/time/dateRanges';
import { formatDate, getMonthKey } from '../../utils/time/plainDates';

/** Lists the fly-ins of the month on show, or of one day once it is selected. */
export function FlyInCalendar({ flyIns }: { flyIns: FlyIn[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [monthKey, setMonthKey] = useState(getMonthKey(today));
  const [date, setDate] = useState<string>();
  const visibleFlyIns = flyIns.filter((flyIn) =>
    listDates(flyIn).some((coveredDate) => coveredDate.startsWith(date ?? monthKey)),
  );

  function showMonth(newMonthKey: string): void {
    setMonthKey(newMonthKey);
    setDate(undefined);
  }

  return (
    <>
      <MonthCalendar
        monthKey={monthKey}
        minDate={today}
        selectedDate={date ?? null}
        markedDates={new Set(flyIns.flatMap(listDates))}
        onMonthChange={showMonth}
        onSelect={setDate}
      />
      <Section
        title={date ? formatDate(date, 'weekdayDayMonth') : formatDate(monthKey, 'month')}
        action={
          date ? { label: t('events.wholeMonth'), onPress: () => showMonth(monthKey) } : undefined
        }
      >
        <ListCard>
          {visibleFlyIns.map((flyIn) => (
            <FlyInRow key={flyIn.id} flyIn={flyIn} />
          ))}
          {visibleFlyIns.length === 0 && (
            <ListRow
              icon="flag-outline"
              title={t(date ? 'events.noneOnDate' : 'events.noneInMonth')}
              caption={t('events.postPrompt')}
              onPress={() => navigation.navigate('EventForm', { date })}
            />
          )}
        </ListCard>
      </Section>
    </>
  );
}
