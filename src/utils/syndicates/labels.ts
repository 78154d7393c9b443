import type Decimal from 'decimal.js';

import { computeMeterHours, formatMeterHours } from './meter';
import { listBookedDates } from './timeline';
import type { Booking, BookingPeriod, Charge, Person, Syndicate } from './types';
import type { Schemas } from '../api/types';
import { formatCompactGbp, formatGbp } from '../format/money';
import { joinDetails, UNKNOWN_VALUE, preventLineBreaks } from '../format/text';
import { formatFuelVolume, joinMeasurement, type Units } from '../format/units';
import { t } from '../i18n';
import { formatClockTime } from '../time/clockTimes';
import { formatUkDate } from '../time/dayLabels';
import { formatDate } from '../time/plainDates';

/** `person` is null after their account is deleted. With `userId`, that user is "You". */
export function getPersonName(person: Person | null, userId?: string): string {
  if (!person) return t('syndicates.people.deleted');
  if (person.id === userId) return t('syndicates.people.you');
  return person.name || t('syndicates.people.unnamed');
}

export function getBookingTitle({ kind, member }: Booking, userId?: string): string {
  return kind === 'maintenance'
    ? t('syndicates.bookings.maintenance')
    : getPersonName(member, userId);
}

function formatUkDay(instant: string): string {
  return formatUkDate(instant, 'weekdayDayMonth');
}

/** Its spaces are non-breaking, so that a period wraps only between its two ends. */
function formatUkDayTime(instant: string): string {
  return preventLineBreaks(`${formatUkDay(instant)} ${formatClockTime(instant, 'uk')}`);
}

/** `10:00–12:00`, or `Sat 9 Jan 10:00 – Sun 10 Jan 16:00` for a period of several days. */
export function formatPeriodTimes(period: BookingPeriod): string {
  const { startsAt, endsAt } = period;
  return listBookedDates(period).length === 1
    ? `${formatClockTime(startsAt, 'uk')}–${formatClockTime(endsAt, 'uk')}`
    : `${formatUkDayTime(startsAt)} – ${formatUkDayTime(endsAt)}`;
}

/** Like `formatPeriodTimes`, but always with the date. */
export function formatPeriod(period: BookingPeriod): string {
  const isOneDay = listBookedDates(period).length === 1;
  return joinDetails(isOneDay && formatUkDay(period.startsAt), formatPeriodTimes(period));
}

/** `£150 per tacho hour` */
export function describeRate({ hourlyRateGbp, meterKind }: Syndicate): string {
  return `${formatCompactGbp(hourlyRateGbp)} ${t(`aircraft.rateUnits.${meterKind}`)}`;
}

/** `1.2 tacho × £150` */
export function describeCharge(charge: Charge): string {
  return t(`logbook.rateWorkings.${charge.meterKind}`, {
    time: formatMeterHours(computeMeterHours(charge)),
    rate: formatCompactGbp(charge.hourlyRateGbp),
  });
}

/** `£180 − £40 fuel`, or only `chargeText` if `fuelPaidGbp` is zero. */
export function appendFuelCredit(chargeText: string, fuelPaidGbp: string): string {
  const fuel = formatCompactGbp(fuelPaidGbp);
  return Number(fuelPaidGbp) > 0
    ? t('syndicates.readings.lessFuel', { charge: chargeText, fuel })
    : chargeText;
}

/** `1.2 h` */
export function describeHours(hours: Decimal.Value): string {
  return `${formatMeterHours(hours)} ${t('syndicates.hourUnit')}`;
}

function describeLitres(litres: string): string {
  return t('syndicates.readings.litres', { count: Number(litres) });
}

/** Fuel is sold, entered and stored in litres, and shown in the unit of `units`. */
export function describeFuel(litres: string, units: Units): string {
  if (units.fuel === 'L') return describeLitres(litres);
  return joinMeasurement(formatFuelVolume(Number(litres), units));
}

const CHANGE_FORMATTERS = {
  date: formatDate,
  meter_start: formatMeterHours,
  meter_end: formatMeterHours,
  airframe_hours: formatMeterHours,
  fuel_litres: describeLitres,
  fuel_paid_gbp: formatGbp,
  hourly_rate_gbp: formatGbp,
};

/** `End 101.2 → 101.3` */
export function describeChange({
  field,
  oldValue,
  newValue,
}: Schemas['SyndicateFlightChange']): string {
  const label = t(`syndicates.flight.changes.${field}`);
  if (field === 'is_void') return label;
  const formatValue = (value: string | null): string =>
    value === null ? UNKNOWN_VALUE : CHANGE_FORMATTERS[field](value);
  return `${label} ${formatValue(oldValue)} → ${formatValue(newValue)}`;
}
