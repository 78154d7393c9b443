import { getQualificationName } from './qualifications';
import { t } from '../i18n';
import type { Qualification } from '../logbook/records';
import { convertToTimestampMs } from '../time/clockTimes';
import { addDays, formatDate } from '../time/plainDates';

const NOTICE_DAY_COUNTS = [90, 30, 7, 0];
const REMINDER_MINUTE_OF_DAY = 9 * 60;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

interface Reminder {
  id: string;
  qualificationId: string;
  title: string;
  body: string;
  dueAt: Date;
}

function listQualificationReminders(qualification: Qualification): Reminder[] {
  const { id, expiryDate, isReminderEnabled } = qualification;
  if (expiryDate === null || !isReminderEnabled) return [];
  return NOTICE_DAY_COUNTS.map((dayCount) => ({
    id: `expiry/${id}/${dayCount}`,
    qualificationId: id,
    title: t('recency.reminders.title', {
      name: getQualificationName(qualification),
      count: dayCount,
    }),
    body: t('recency.reminders.body', { date: formatDate(expiryDate) }),
    dueAt: new Date(
      convertToTimestampMs(addDays(expiryDate, -dayCount), REMINDER_MINUTE_OF_DAY, 'uk'),
    ),
  }));
}

/** The expiry reminders that are due after `nowMs`, soonest first. */
export function listReminders(qualifications: Qualification[], nowMs: number): Reminder[] {
  return qualifications
    .flatMap(listQualificationReminders)
    .filter((reminder) => reminder.dueAt.getTime() > nowMs)
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
