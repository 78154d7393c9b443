import type { Contribution } from './types';
import { DETAIL_NAMES } from '../airfieldEditing/airfieldForm';
import type { AirfieldDetails, DetailName } from '../airfieldEditing/details';
import { describeDimensions, describeHeadings, formatCoordinates } from '../airfields/labels';
import { getShortName } from '../airfields/names';
import { listStrips } from '../airfields/runways';
import type { Runway } from '../airfields/types';
import { formatGbp } from '../format/money';
import { joinDetails } from '../format/text';
import { DEFAULT_UNITS, formatAltitude, joinMeasurement } from '../format/units';
import { t } from '../i18n';

/** `latitude` stands for the whole position. */
export type DisplayedDetailName = Exclude<DetailName, 'longitude'>;

/** A value in words. Only a runway has `attributes`, such as its surface. */
interface DetailEntry {
  text: string;
  attributes: string[];
}

export type ChangedEntry = DetailEntry & { changedAttributes: string[] };

export function listDetailNames(details: AirfieldDetails): DisplayedDetailName[] {
  return DETAIL_NAMES.filter((name) => name !== 'longitude').filter((name) => name in details);
}

function describeHeight(heightFt: number | null | undefined): string | null {
  return typeof heightFt === 'number' ? joinMeasurement(formatAltitude(heightFt)) : null;
}

function describeRunway(runway: Runway): DetailEntry {
  const attributes = [
    runway.isClosed && t('airfields.runways.closed'),
    runway.lengthM !== null && describeDimensions(runway, DEFAULT_UNITS),
    runway.surface && t(`airfields.surfaces.${runway.surface}`),
    runway.trueHeadingDeg !== null && describeHeadings([runway]),
    runway.circuitDirection && t(`airfields.circuit.${runway.circuitDirection}`),
    describeHeight(runway.circuitHeightFt),
  ];
  return {
    text: t('airfields.runways.named', { designator: runway.designator }),
    attributes: attributes.filter((attribute) => typeof attribute === 'string'),
  };
}

function describeValue(
  name: Exclude<DisplayedDetailName, 'runways'>,
  details: AirfieldDetails,
): string | string[] | null | undefined {
  const { latitude = 0, longitude = 0, overheadJoin, landingFeeGbp, isPprRequired } = details;
  switch (name) {
    case 'latitude':
      return formatCoordinates({ latitude, longitude });
    case 'elevationFt':
    case 'overheadHeightFt':
      return describeHeight(details[name]);
    case 'frequencies':
      return details.frequencies?.map(({ label, mhz }) => joinDetails(mhz, label));
    case 'overheadJoin':
      return overheadJoin && t(`airfields.circuit.${overheadJoin}`);
    case 'landingFeeGbp':
      return landingFeeGbp && formatGbp(landingFeeGbp);
    case 'fuels':
      return details.fuels?.map((fuel) => t(`airfields.fuels.${fuel}`));
    case 'facilities':
      return details.facilities?.map((facility) => t(`airfields.facilities.${facility}`));
    case 'isPprRequired':
      return isPprRequired === null ? null : t(isPprRequired ? 'common.yes' : 'common.no');
    default:
      return details[name];
  }
}

/** One entry for each item of a list, one for any other value, and none for an unknown value. */
export function describeDetail(name: DisplayedDetailName, details: AirfieldDetails): DetailEntry[] {
  if (name === 'runways')
    return listStrips(details.runways ?? []).flatMap((strip) => strip.map(describeRunway));
  return [describeValue(name, details) ?? []].flat().map((text) => ({ text, attributes: [] }));
}

export function formatEntry({ text, attributes }: DetailEntry): string {
  return joinDetails(text, ...attributes);
}

/** The `entries` that `otherEntries` lacks, each with the attributes that differ there. */
export function listChangedEntries(
  entries: DetailEntry[],
  otherEntries: DetailEntry[],
): ChangedEntry[] {
  const otherLines = otherEntries.map(formatEntry);
  return entries
    .filter((entry) => !otherLines.includes(formatEntry(entry)))
    .map((entry) => {
      const counterpart = otherEntries.find(({ text }) => text === entry.text);
      const changedAttributes = entry.attributes.filter(
        (attribute) => !counterpart?.attributes.includes(attribute),
      );
      return { ...entry, changedAttributes };
    });
}

export function getContributionTitle({ proposal, airfieldName }: Contribution): string {
  switch (proposal.kind) {
    case 'airfield':
      return proposal.details.name;
    case 'aircraftType':
      return proposal.name;
    case 'event':
      return proposal.title;
    default:
      return getShortName({ name: airfieldName });
  }
}
