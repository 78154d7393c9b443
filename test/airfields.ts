import { randomUUID } from 'node:crypto';

import type { Airfield } from '../src/utils/airfields/types';

export function buildAirfield(values: Partial<Airfield> = {}): Airfield {
  return {
    id: randomUUID(),
    icao: null,
    name: 'Test Airstrip',
    town: null,
    latitude: 52,
    longitude: -1,
    elevationFt: null,
    runways: [],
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
