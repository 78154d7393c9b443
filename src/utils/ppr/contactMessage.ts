/** The text that a pilot sends, or reads out, to an airfield that has no operator on Chocks. */
import type { MovementFormValues } from './formSchemas';
import type { FormUrlValues } from './formUrl';
import type { MovementKind } from './types';
import { t } from '../i18n';
import { normaliseRegistration } from '../logbook/registrations';
import { addDays, formatDate } from '../time/plainDates';

export function composeDetails(kind: MovementKind, values: MovementFormValues): string {
  const flight = t(`ppr.contact.flight.${kind}`, {
    ...values,
    arrivalDate: formatDate(values.date, 'weekdayDayMonth'),
    departureDate: formatDate(addDays(values.date, values.nightCount), 'weekdayDayMonth'),
  });
  const registration = normaliseRegistration(values.registration);
  const aircraft = t('ppr.contact.aircraft', { ...values, registration });
  return [flight, aircraft, values.notes].join('\n').trim();
}

export function getMailtoUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

export function buildEmailUrl(
  address: string,
  kind: MovementKind,
  values: MovementFormValues,
): string {
  const subject = t(`ppr.contact.subject.${kind}`, {
    registration: normaliseRegistration(values.registration),
    date: formatDate(values.date, 'weekdayDayMonth'),
  });
  const paragraphs = [
    t(`ppr.contact.greeting.${kind}`),
    composeDetails(kind, values),
    t('ppr.contact.thanks'),
  ];
  // RFC 6068 requires CRLF line breaks in the body.
  const body = paragraphs.join('\n\n').replaceAll('\n', '\r\n');
  return `${getMailtoUrl(address)}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

export function getFormUrlValues(values: MovementFormValues, email: string): FormUrlValues {
  return {
    name: values.pilotName,
    email,
    phone: values.phone,
    registration: normaliseRegistration(values.registration),
    type: values.aircraftType,
    origin: values.origin,
    pob: String(values.personsOnBoard),
    date: values.date,
    eta: values.arrivalTime && values.arrivalTime.padStart(5, '0'),
    etd: values.departureTime && values.departureTime.padStart(5, '0'),
  };
}
