import type { MultiPolygon } from 'geojson';
import L from 'leaflet';

import coastline from './coastline.json';

export const MAP_PALETTES = {
  light: { sea: '#CFE2F1', land: '#EEF1E6', coast: '#B4C7D6' },
  dark: { sea: '#0A1828', land: '#18273A', coast: '#33465F' },
  satellite: { sea: '#12304A', land: '#4A6141', coast: '#75866A' },
};

const STANDARD_TILES = {
  url: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  attribution: '© OpenStreetMap contributors',
};
const SATELLITE_TILES = {
  url: 'https://server.arcgisonline.com/ArcGIS/rest/services/World_Imagery/MapServer/tile/{z}/{y}/{x}',
  attribution: '© Esri',
};

/** Natural Earth's coastline (public domain), from `npm run generate:coastline`. */
const LAND: MultiPolygon = { type: 'MultiPolygon', coordinates: coastline };

function getOnlineTiles(isSatellite: boolean): typeof STANDARD_TILES | null {
  if (process.env.EXPO_PUBLIC_MAP_TILES !== 'online') return null;
  return isSatellite ? SATELLITE_TILES : STANDARD_TILES;
}

export function getAttribution(isSatellite: boolean): string {
  return getOnlineTiles(isSatellite)?.attribution ?? 'Natural Earth';
}

/** The land outline, under online tiles if EXPO_PUBLIC_MAP_TILES is `online`. */
export function createBaseLayer(palette: typeof MAP_PALETTES.light, isSatellite: boolean): L.Layer {
  const pane = 'tilePane';
  const style = {
    renderer: L.canvas({ pane, padding: 1 }),
    color: palette.coast,
    weight: 1,
    fillColor: palette.land,
    fillOpacity: 1,
  };
  const layers = L.layerGroup([L.geoJSON(LAND, { pane, interactive: false, style })]);
  const tiles = getOnlineTiles(isSatellite);
  if (tiles) layers.addLayer(L.tileLayer(tiles.url, { zIndex: 200 }));
  return layers;
}
