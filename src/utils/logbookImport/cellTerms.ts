import { createKey } from './columnMatching';
import type { LogbookFormat } from './formats';
import type { AircraftClass, Capacity, Flight, RateBasis } from '../logbook/records';

/** The first pattern that matches gives the value. */
type Terms<Value> = [pattern: RegExp, value: Value][];

const CAPACITY_TERMS: Terms<Capacity> = [
  [/^(p1u?s|picus|spic|(p1|pic)undersupervision)$/, 'p1s'],
  [/^(p1|pi|pic|p1pic|(p1)?solo|captain|(pilot)?incommand)$/, 'p1'],
  [/^(put|ut|p3|dual|dualreceived|putdual|student|(pilot)?undertraining)$/, 'put'],
  [/^(p2|sic|copilot|fo)$/, 'p2'],
  [/^(instructor|instr|c?fi|cri|examiner|fe)$/, 'instructor'],
  [/^(passenger|pax|sny|supernumerary|observer)$/, 'passenger'],
];

const CLASS_TERMS: Terms<AircraftClass | null> = [
  [/sim\b|simulator|\b([ab]atd|ftd|ffs|fnpt|fstd)/, 'simulator'],
  [/flex|weight ?shift/, 'microlightFlexwing'],
  [/(three|3) ?axis/, 'microlightThreeAxis'],
  // Recency differs between the two kinds of microlight, so the word alone decides nothing.
  [/microlight|ultralight/, null],
  [/tmg|motor ?glider/, 'tmg'],
  [/turbine|turbo ?(prop|fan|shaft)|jet|heli|rotor|gyro|glider|sailplane|balloon|^other$/, 'other'],
  [/\b(mep|amel|spme)\b|multi ?engine/, 'mep'],
  [/\b(sea|ases)\b/, 'sepSea'],
  [/\b(sep|ssea|asel|spse)\b|single ?engine/, 'sep'],
];

const RATE_BASIS_TERMS: Terms<RateBasis> = [
  [/^block/, 'block'],
  [/^airborne/, 'airborne'],
  [/^tach/, 'tacho'],
  [/^hobbs/, 'hobbs'],
];

const TRAINING_MARK_TERMS: Terms<Flight['trainingMark']> = [
  [/^refresher/, 'refresher'],
  [/^test/, 'test'],
];

// Only a waypoint has five characters, so `OLD SARUM` is a name.
const CODE_LIST =
  /^[A-Z\d]{3,4}( [A-Z\d]{3,5})* [A-Z\d]{3,4}$|^[a-z\d]{4}( [a-z\d]{3,5})* [a-z\d]{4}$/;
// An ICAO code of the UK or a neighbour, or two ends with one country's prefix.
const ICAO_EVIDENCE = /\b(E[BGHI]|LF)[A-Z]{2}\b|^([A-Z]{2})\w\w\b.* \2\w\w$|^K\w{3}\b.* K\w{3}$/i;
const LOCAL_FLIGHT_SUFFIX = /(^|[\s,–-])(local|circuits)$/i;
// The slash of an abbreviation such as `A/F` separates nothing.
const PLACE_SEPARATOR = / - | to |->|[–→>,;]|\/(?= ?\w{3})|\s{2,}/i;
// A part between hyphens, apart from those of a name such as `Lee-on-Solent`.
const HYPHENATED_PLACE = /[^-]+(?:(?:-(?:on|upon|in|under|le|the))+-[^-]+)?/gi;

function findTerm<Value>(terms: Terms<Value>, text: string): Value | null {
  return terms.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

export function parseCapacity(text: string): Capacity | null {
  return findTerm(CAPACITY_TERMS, createKey(text));
}

export function parseAircraftClass(description: string): AircraftClass | null {
  return findTerm(CLASS_TERMS, description.normalize('NFKC').toLowerCase().replace(/[-_]/g, ' '));
}

export function parseRateBasis(text: string): RateBasis | null {
  return findTerm(RATE_BASIS_TERMS, createKey(text));
}

export function parseTrainingMark(text: string): Flight['trainingMark'] {
  return findTerm(TRAINING_MARK_TERMS, createKey(text));
}

export function isTrueText(text: string): boolean {
  return text !== '' && /^(true|yes|y|x|1|✓|✔)$/i.test(text);
}

/** True for what people and spreadsheets write in a cell that has no value. */
export function isPlaceholderText(text: string): boolean {
  return /^([-–—./]+|n\/?a|nil|none|null|no|n|false)$/i.test(text);
}

/** An app's route holds codes, but a spreadsheet's may hold a name such as `WING FARM`. */
function isCodeList(route: string, format: LogbookFormat): boolean {
  return CODE_LIST.test(route) && (format.name !== 'spreadsheet' || ICAO_EVIDENCE.test(route));
}

/** Splits `Old Sarum - Popham`, `EGHP-EGHN`, `EGHP SAM EGHN` or `EGHP local` into its places. */
export function splitRoute(text: string, format: LogbookFormat): string[] {
  if (isPlaceholderText(text)) return [];
  const route = text.replace(LOCAL_FLIGHT_SUFFIX, '');
  if (isCodeList(route, format)) return route.split(' ');
  const places = route.split(PLACE_SEPARATOR);
  return (places.length > 1 ? places : (route.match(HYPHENATED_PLACE) ?? []))
    .map((place) => place.trim())
    .filter(Boolean);
}
