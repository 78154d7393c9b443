import { parseTrainingMark } from './cellTerms';
import type { ImportChoices } from './choices';
import type { LogbookFormat } from './formats';
import { type AircraftTable, readAircraft } from './rowAircraft';
import { applyTotalCost, readMeter } from './rowCosts';
import { readBlockMinutes, readConditionMinutes } from './rowDurations';
import { readLandings, readTakeoffs, splitCount } from './rowLandings';
import type { RowReader } from './rowReader';
import { readCapacity, readCaptain } from './rowRole';
import { readRouteAndRemarks } from './rowRoute';
import type { FlightTimes } from './rowTimes';
import type { Flight } from '../logbook/records';

export interface RowContext extends ImportChoices {
  format: LogbookFormat;
  aircraftTable: AircraftTable;
  hasRoleColumn: boolean;
  today: string;
}

/** The flight's `id` is empty until it is saved. */
export function readFlight(reader: RowReader, times: FlightTimes, context: RowContext): Flight {
  const { format, aircraftTable, hasRoleColumn, assumesOneLanding } = context;
  const aircraft = aircraftTable.get(reader.getText('registration')) ?? readAircraft(reader);
  const route = readRouteAndRemarks(reader, format);
  const meter = readMeter(reader);

  const blockMinutes = readBlockMinutes(reader, times, format);
  const conditions = readConditionMinutes(reader, blockMinutes);
  const simulatorMinutes = reader.readMinutes('simulator', blockMinutes);
  const isSimulator = simulatorMinutes > 0 && simulatorMinutes >= blockMinutes;
  const aircraftClass = isSimulator ? 'simulator' : aircraft.aircraftClass;

  const statedCapacity = readCapacity(reader, blockMinutes);
  if (!statedCapacity && hasRoleColumn && aircraftClass !== 'simulator') reader.flagRow('noRole');
  const capacity = statedCapacity ?? 'p1';

  const isAllNight = blockMinutes > 0 && conditions.nightMinutes === blockMinutes;
  const landings =
    readLandings(reader, isAllNight) ?? splitCount(assumesOneLanding ? 1 : 0, isAllNight);
  const takeoffs = readTakeoffs(reader, landings, isAllNight);

  // Listing every field is several times faster than spreading the parts.
  return applyTotalCost(reader, {
    id: '',
    date: times.date,
    registration: aircraft.registration,
    aircraftType: aircraft.aircraftType,
    aircraftClass,
    departure: route.departure,
    departureAirfieldId: null,
    arrival: route.arrival,
    arrivalAirfieldId: null,
    offBlocksAt: times.offBlocksAt,
    takeoffAt: times.takeoffAt,
    landingAt: times.landingAt,
    onBlocksAt: times.onBlocksAt,
    blockMinutes,
    captain: readCaptain(reader, capacity),
    capacity,
    dayTakeoffCount: takeoffs.day,
    nightTakeoffCount: takeoffs.night,
    dayLandingCount: landings.day,
    nightLandingCount: landings.night,
    nightMinutes: conditions.nightMinutes,
    ifrMinutes: conditions.ifrMinutes,
    instrumentMinutes: conditions.instrumentMinutes,
    trainingMark: reader.readValue('trainingMark', parseTrainingMark),
    remarks: route.remarks,
    rateBasis: meter.rateBasis,
    meterStart: meter.meterStart,
    meterEnd: meter.meterEnd,
    hourlyRateGbp: reader.readAmount('hourlyRateGbp'),
    instructionRateGbp: reader.readAmount('instructionRateGbp'),
    aircraftCostGbp: reader.readAmount('aircraftCostGbp'),
    fuelCostGbp: reader.readAmount('fuelCostGbp'),
    landingFeesGbp: reader.readAmount('landingFeesGbp'),
    instructionCostGbp: reader.readAmount('instructionCostGbp'),
    otherCostGbp: reader.readAmount('otherCostGbp'),
    passengerContributionGbp: reader.readAmount('passengerContributionGbp'),
    trackId: null,
    syndicateFlightId: null,
  });
}
