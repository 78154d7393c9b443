import { type Instant, MS_PER_MINUTE } from './plainDates';
import { t } from '../i18n';

export function computeAgeMinutes(instant: Instant, nowMs: number): number {
  return (nowMs - new Date(instant).getTime()) / MS_PER_MINUTE;
}

/** `12 min ago`. Each unit is used until there are two of the next. */
export function describeAge(instant: Instant, nowMs: number): string {
  const minutes = Math.floor(computeAgeMinutes(instant, nowMs));
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('common.age.now');
  if (hours < 2) return t('common.age.minutes', { count: minutes });
  if (hours < 48) return t('common.age.hours', { count: hours });
  return t('common.age.days', { count: Math.floor(hours / 24) });
}
