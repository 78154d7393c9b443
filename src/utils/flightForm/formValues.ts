/** Converts between a Flight and the state of its form. Empty text and null mean "work it out". */

import { formatFormTimes, type FormTimes, parseFormTimes } from './formTimes';
import {
  computeAircraftCost,
  computeInstructionCost,
  type CostLineName,
} from '../costs/flightCost';
import { formatDuration, parseDuration } from '../format/durations';
import { formatAmountInput, parseAmount } from '../format/money';
import { countLandings, countTakeoffs } from '../logbook/flights';
import { computeNightFigures, type NightFigures } from '../logbook/night';
import type { Flight } from '../logbook/records';
import { type FindAirfield, getArrival, getDeparture, type RouteEnd } from '../logbook/routeEnds';
import { type ClockZone, countMinutesBetween } from '../time/clockTimes';

type AmountName = CostLineName | 'hourlyRateGbp' | 'instructionRateGbp' | 'meterStart' | 'meterEnd';

export interface FlightFormValues
  extends
    FormTimes,
    Record<AmountName, string>,
    Pick<Flight, 'capacity' | 'captain' | 'trainingMark' | 'remarks'> {
  aircraft: Pick<Flight, 'registration' | 'aircraftType' | 'aircraftClass' | 'rateBasis'>;
  departure: RouteEnd;
  arrival: RouteEnd;
  duration: string;
  night: string;
  ifr: string;
  instrument: string;
  landingCount: number;
  takeoffCount: number | null;
  nightTakeoffCount: number | null;
  nightLandingCount: number | null;
}

const NO_NIGHT: NightFigures = { nightMinutes: 0, nightTakeoffCount: 0, nightLandingCount: 0 };

function computeElapsedMinutes({
  offBlocksAt,
  onBlocksAt,
}: Pick<Flight, 'offBlocksAt' | 'onBlocksAt'>): number {
  return offBlocksAt && onBlocksAt ? countMinutesBetween(offBlocksAt, onBlocksAt) : 0;
}

/** Null unless the flight has block times and at least one airfield with a known position. */
export function estimateNight(flight: Flight, findAirfield: FindAirfield): NightFigures | null {
  const { offBlocksAt, onBlocksAt } = flight;
  const arrival = findAirfield(getArrival(flight));
  const from = findAirfield(getDeparture(flight)) ?? arrival;
  if (!from || !offBlocksAt || !onBlocksAt || flight.aircraftClass === 'simulator') return null;
  const figures = computeNightFigures({
    ...flight,
    from,
    to: arrival ?? from,
    offBlocksAt,
    onBlocksAt,
    takeoffCount: countTakeoffs(flight),
    landingCount: countLandings(flight),
  });
  return { ...figures, nightMinutes: Math.min(figures.nightMinutes, flight.blockMinutes) };
}

/** Returns `stored` if it overrides the computed value, otherwise null. */
function getOverride<Value>(stored: Value, computed: Value): Value | null {
  return stored === computed ? null : stored;
}

function formatDurationInput(minutes: number | null): string {
  return minutes === null ? '' : formatDuration(minutes);
}

export function formatMeterInput(reading: string | null): string {
  return reading?.replace(/0$/, '') ?? '';
}

export function createFormValues(
  flight: Flight,
  clockZone: ClockZone,
  findAirfield: FindAirfield,
): FlightFormValues {
  const { registration, aircraftType, aircraftClass, rateBasis } = flight;
  const night = estimateNight(flight, findAirfield) ?? NO_NIGHT;
  return {
    ...formatFormTimes(flight, clockZone),
    aircraft: { registration, aircraftType, aircraftClass, rateBasis },
    departure: getDeparture(flight),
    arrival: getArrival(flight),
    duration: formatDurationInput(getOverride(flight.blockMinutes, computeElapsedMinutes(flight))),
    capacity: flight.capacity,
    captain: flight.captain,
    landingCount: countLandings(flight),
    takeoffCount: getOverride(countTakeoffs(flight), countLandings(flight)),
    nightTakeoffCount: getOverride(flight.nightTakeoffCount, night.nightTakeoffCount),
    nightLandingCount: getOverride(flight.nightLandingCount, night.nightLandingCount),
    night: formatDurationInput(getOverride(flight.nightMinutes, night.nightMinutes)),
    ifr: formatDurationInput(getOverride(flight.ifrMinutes, 0)),
    instrument: formatDurationInput(getOverride(flight.instrumentMinutes, 0)),
    trainingMark: flight.trainingMark,
    remarks: flight.remarks,
    meterStart: formatMeterInput(flight.meterStart),
    meterEnd: formatMeterInput(flight.meterEnd),
    hourlyRateGbp: formatAmountInput(flight.hourlyRateGbp),
    instructionRateGbp: formatAmountInput(flight.instructionRateGbp),
    aircraftCostGbp: formatAmountInput(
      getOverride(flight.aircraftCostGbp, computeAircraftCost(flight)),
    ),
    instructionCostGbp: formatAmountInput(
      getOverride(flight.instructionCostGbp, computeInstructionCost(flight)),
    ),
    landingFeesGbp: formatAmountInput(flight.landingFeesGbp),
    fuelCostGbp: formatAmountInput(flight.fuelCostGbp),
    otherCostGbp: formatAmountInput(flight.otherCostGbp),
    passengerContributionGbp: formatAmountInput(flight.passengerContributionGbp),
  };
}

/** The flight as typed, with every take-off and landing by day and no computed cost. */
function applyTypedValues(baseFlight: Flight, values: FlightFormValues): Flight {
  const times = parseFormTimes(values);
  return {
    ...baseFlight,
    ...times,
    ...values.aircraft,
    departure: values.departure.text,
    departureAirfieldId: values.departure.airfieldId,
    arrival: values.arrival.text,
    arrivalAirfieldId: values.arrival.airfieldId,
    blockMinutes: parseDuration(values.duration) ?? computeElapsedMinutes(times),
    capacity: values.capacity,
    captain: values.captain.trim(),
    dayTakeoffCount: values.takeoffCount ?? values.landingCount,
    dayLandingCount: values.landingCount,
    ...NO_NIGHT,
    ifrMinutes: parseDuration(values.ifr) ?? 0,
    instrumentMinutes: parseDuration(values.instrument) ?? 0,
    trainingMark: values.trainingMark,
    remarks: values.remarks.trim(),
    meterStart: parseAmount(values.meterStart),
    meterEnd: parseAmount(values.meterEnd),
    hourlyRateGbp: parseAmount(values.hourlyRateGbp),
    instructionRateGbp: parseAmount(values.instructionRateGbp),
    landingFeesGbp: parseAmount(values.landingFeesGbp),
    fuelCostGbp: parseAmount(values.fuelCostGbp),
    otherCostGbp: parseAmount(values.otherCostGbp),
    passengerContributionGbp: parseAmount(values.passengerContributionGbp),
  };
}

/** Treats invalid text as empty, so that it also serves the form's live figures. */
export function applyFormValues(
  baseFlight: Flight,
  values: FlightFormValues,
  findAirfield: FindAirfield,
): Flight {
  const flight = applyTypedValues(baseFlight, values);
  const night = estimateNight(flight, findAirfield) ?? NO_NIGHT;
  const nightTakeoffCount = Math.min(
    values.nightTakeoffCount ?? night.nightTakeoffCount,
    countTakeoffs(flight),
  );
  const nightLandingCount = Math.min(
    values.nightLandingCount ?? night.nightLandingCount,
    countLandings(flight),
  );
  return {
    ...flight,
    nightMinutes: parseDuration(values.night) ?? night.nightMinutes,
    nightTakeoffCount,
    nightLandingCount,
    dayTakeoffCount: countTakeoffs(flight) - nightTakeoffCount,
    dayLandingCount: countLandings(flight) - nightLandingCount,
    aircraftCostGbp: parseAmount(values.aircraftCostGbp) ?? computeAircraftCost(flight),
    instructionCostGbp: parseAmount(values.instructionCostGbp) ?? computeInstructionCost(flight),
  };
}
