import { randomUUID } from 'node:crypto';

import type { Airfield, Runway } from '../src/utils/airfields/types';

export function buildRunway(designator: string, values: Partial<Runway> = {}): Runway {
  return {
    designator,
    trueHeadingDeg: null,
    lengthM: 800,
    widthM: 25,
    surface: 'grass',
    isClosed: false,
    circuitDirection: null,
    circuitHeightFt: null,
    ...values,
  };
}

/** Both ends of the strip named `name`, such as `08/26`. */
export function buildStrip(name: string, values: Partial<Runway> = {}): Runway[] {
  return name.split('/').map((designator) => buildRunway(designator, values));
}

export function buildAirfield(values: Partial<Airfield> = {}): Airfield {
  return {
    id: randomUUID(),
    icao: null,
    name: 'Test Airstrip',
    town: null,
    latitude: 52,
    longitude: -1,
    elevationFt: null,
    searchKeywords: [],
    overheadJoin: null,
    overheadHeightFt: null,
    circuitNotes: null,
    briefing: null,
    openingHours: null,
    landingFeeGbp: null,
    feeNotes: null,
    fuels: [],
    facilities: [],
    isPprRequired: null,
    pprNotes: null,
    autoAcceptsPpr: false,
    pprFormUrlTemplate: null,
    phone: null,
    email: null,
    websiteUrl: null,
    webcamUrl: null,
    isPrivate: false,
    hasOperator: false,
    runways: [],
    frequencies: [],
    notices: [],
    sources: [],
    ...values,
  };
}

export const POPHAM = buildAirfield({
  icao: 'EGHP',
  name: 'Popham Airfield',
  latitude: 51.1939,
  longitude: -1.2347,
  elevationFt: 550,
});

export const SANDOWN = buildAirfield({
  icao: 'EGHN',
  name: 'Isle of Wight/Sandown Airport',
  latitude: 50.6531,
  longitude: -1.1822,
  elevationFt: 55,
});

export const OXFORD = buildAirfield({
  icao: 'EGTK',
  name: 'Oxford Airport',
  latitude: 51.837,
  longitude: -1.32,
  elevationFt: 270,
});
