import type { Ppr } from './types';
import { MS_PER_MINUTE } from '../time/plainDates';
import { getUkDate } from '../time/ukTime';

const LATE_RUNNING_ALLOWANCE_MS = 30 * MS_PER_MINUTE;

/** The server's status, refined for display. */
export type PprState = Ppr['status'] | 'withdrawn' | 'unanswered' | 'landed';

export function isActive({ status }: Ppr): boolean {
  return status === 'pending' || status === 'confirmed';
}

/** An operator can answer or withdraw until the aircraft lands or the day of its ETA ends. */
export function canDecide(ppr: Ppr, today: string): boolean {
  return isActive(ppr) && ppr.landedAt === null && getUkDate(ppr.eta) >= today;
}

export function canCancel(ppr: Ppr, nowMs: number): boolean {
  return isActive(ppr) && ppr.landedAt === null && Date.parse(ppr.eta) > nowMs;
}

export function getPprState(ppr: Ppr, today: string): PprState {
  if (ppr.isWithdrawn) return 'withdrawn';
  if (ppr.landedAt !== null) return 'landed';
  return ppr.status === 'pending' && !canDecide(ppr, today) ? 'unanswered' : ppr.status;
}

/** A visit stays upcoming until it departs or its last day ends, since pilots run late. */
export function isUpcoming(ppr: Ppr, today: string): boolean {
  return (
    ppr.status !== 'cancelled' && ppr.departedAt === null && getUkDate(ppr.etd ?? ppr.eta) >= today
  );
}

/** Soonest first. It includes declined requests, which the pilot must not overlook. */
export function listUpcomingPprs(pprs: Ppr[], today: string): Ppr[] {
  return pprs
    .filter((ppr) => isUpcoming(ppr, today))
    .sort((first, second) => Date.parse(first.eta) - Date.parse(second.eta));
}

/**
 * On a day with several stops, a visit gives way to the next one soon after its planned end.
 * A declined request is returned only if no other is active.
 */
export function findNextPpr(upcomingPprs: Ppr[], nowMs: number): Ppr | undefined {
  const activePprs = upcomingPprs.filter(isActive);
  const isUnfinished = ({ eta, etd }: Ppr): boolean =>
    Date.parse(etd ?? eta) + LATE_RUNNING_ALLOWANCE_MS > nowMs;
  return activePprs.find(isUnfinished) ?? activePprs.at(-1) ?? upcomingPprs[0];
}
