import { type CsvColumn, formatCsv } from './csv';
import { formatDuration } from '../format/durations';
import { t } from '../i18n';
import type { Flight } from '../logbook/records';

/** `2026-08-10 09:05`, which spreadsheets read as a date and time. Seconds appear unless zero. */
function formatTimestamp(instant: string | null): string | null {
  return instant && instant.slice(0, 19).replace('T', ' ').replace(/:00$/, '');
}

// The headings are the file format, which the importer matches, so they are not translated.
const COLUMNS: CsvColumn<Flight>[] = [
  ['Date', (flight) => flight.date],
  ['Registration', (flight) => flight.registration],
  ['Aircraft type', (flight) => flight.aircraftType],
  ['Class', ({ aircraftClass }) => aircraftClass && t(`aircraft.classes.${aircraftClass}`)],
  ['Departure place', (flight) => flight.departure],
  ['Arrival place', (flight) => flight.arrival],
  ['Off blocks (UTC)', (flight) => formatTimestamp(flight.offBlocksAt)],
  ['Take-off time (UTC)', (flight) => formatTimestamp(flight.takeoffAt)],
  ['Landing time (UTC)', (flight) => formatTimestamp(flight.landingAt)],
  ['On blocks (UTC)', (flight) => formatTimestamp(flight.onBlocksAt)],
  ['Total time', (flight) => formatDuration(flight.blockMinutes)],
  ['Captain', (flight) => flight.captain],
  ['Capacity', (flight) => t(`logbook.capacities.${flight.capacity}`)],
  ['Day take-offs', (flight) => flight.dayTakeoffCount],
  ['Night take-offs', (flight) => flight.nightTakeoffCount],
  ['Day landings', (flight) => flight.dayLandingCount],
  ['Night landings', (flight) => flight.nightLandingCount],
  ['Night time', (flight) => formatDuration(flight.nightMinutes)],
  ['IFR time', (flight) => formatDuration(flight.ifrMinutes)],
  ['Instrument time', (flight) => formatDuration(flight.instrumentMinutes)],
  [
    'Training or test',
    ({ trainingMark }) => trainingMark && t(`logbook.trainingMarks.${trainingMark}`),
  ],
  ['Remarks', (flight) => flight.remarks],
  ['Charged by', (flight) => t(`aircraft.rateBases.${flight.rateBasis}`)],
  ['Meter start', (flight) => flight.meterStart],
  ['Meter end', (flight) => flight.meterEnd],
  ['Hourly rate (GBP)', (flight) => flight.hourlyRateGbp],
  ['Instruction rate (GBP)', (flight) => flight.instructionRateGbp],
  ['Aircraft cost (GBP)', (flight) => flight.aircraftCostGbp],
  ['Instruction cost (GBP)', (flight) => flight.instructionCostGbp],
  ['Landing fees (GBP)', (flight) => flight.landingFeesGbp],
  ['Fuel cost (GBP)', (flight) => flight.fuelCostGbp],
  ['Other costs (GBP)', (flight) => flight.otherCostGbp],
  ['Passengers paid (GBP)', (flight) => flight.passengerContributionGbp],
];

export function formatFlightsCsv(flights: Flight[]): string {
  return formatCsv(COLUMNS, flights);
}
