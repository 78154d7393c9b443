/** Predicts the hourly rate that the server will charge. */

import type { Charge, Syndicate } from './types';

export function getHourlyRate({ formerRates, hourlyRateGbp }: Syndicate, date: string): string {
  return formerRates.find(({ lastDate }) => lastDate >= date)?.hourlyRateGbp ?? hourlyRateGbp;
}

/** `charge` keeps its rate unless moving it to `date` crosses a change of the syndicate's rate. */
export function getCorrectedRate(syndicate: Syndicate, charge: Charge, date: string): string {
  const hourlyRateGbp = getHourlyRate(syndicate, date);
  const isRateUnchanged = hourlyRateGbp === getHourlyRate(syndicate, charge.date);
  return isRateUnchanged ? charge.hourlyRateGbp : hourlyRateGbp;
}
