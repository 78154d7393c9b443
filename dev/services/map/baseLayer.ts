import type { FeatureCollection, MultiPolygon } from 'geojson';
import L from 'leaflet';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';

const world: Topology = require('world-atlas/land-10m.json');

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

const DISTANT_POINT_STRIDE = 25;

function isNearUk([longitude = 0, latitude = 0]: number[]): boolean {
  return longitude > -14 && longitude < 5 && latitude > 47 && latitude < 63;
}

/** Leaflet projects every point at each zoom, and the mainland's outline reaches the Pacific. */
function simplifyOutline(outline: number[][]): number[][] {
  return outline.filter((point, index) => isNearUk(point) || index % DISTANT_POINT_STRIDE === 0);
}

/** Natural Earth's coastline (public domain), reduced to the land masses around the UK. */
const LAND: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: (feature(world, 'land') as unknown as FeatureCollection<MultiPolygon>).features
    .flatMap((landFeature) => landFeature.geometry.coordinates)
    .filter(([outline]) => outline?.some(isNearUk))
    .map((outlines) => outlines.map(simplifyOutline)),
};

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
