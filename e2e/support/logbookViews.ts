import { createPilot } from './flights';
import { addDays } from '../../src/utils/time/plainDates';
import { getUkDate } from '../../src/utils/time/ukTime';

/** The plain date `dayOffset` days after today in the UK. */
export function getRelativeDate(dayOffset: number) {
  return addDays(getUkDate(Date.now()), dayOffset);
}

/** Opens one segment of the Logbook for a new pilot who has `records`, by kind. */
export async function openLogbookView(openPhone, viewName: string, records) {
  const phone = await openPhone({ email: await createPilot(records), tab: 'Logbook' });
  await phone.selectTab(viewName);
  return phone;
}
