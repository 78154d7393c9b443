import type { AircraftType } from './types';
import { removeDuplicates } from '../collections';
import type { AircraftClass } from '../logbook/records';

const MAX_SUGGESTION_COUNT = 12;

function listTypes(aircraftClass: AircraftClass, commaSeparatedNames: string): AircraftType[] {
  return commaSeparatedNames.split(/,\s+/).map((name) => ({ name, aircraftClass }));
}

/** The usual trainers lead. A class is only a starting value: some types are built in two. */
const COMMON_TYPES = [
  ...listTypes('sep', 'PA-28, Cessna 152, Cessna 172'),
  ...listTypes('microlightThreeAxis', 'Ikarus C42, EV-97 Eurostar'),
  ...listTypes(
    'sep',
    `Robin DR400, Robin HR200, Cessna 150, Cessna 177, Cessna 182, Cessna 206, PA-18 Super Cub,
    PA-22 Tri-Pacer, PA-24 Comanche, PA-28R Arrow, PA-32, PA-38 Tomahawk, J-3 Cub, Diamond DA20,
    Diamond DA40, Cirrus SR20, Cirrus SR22, Grumman AA-5, Grob G115, Socata TB9, Socata TB10,
    Socata TB20, Mooney M20, Beech Bonanza, Tecnam P2002, Tecnam P2008, Aquila A211, Aero AT-3,
    Slingsby T67, Beagle Pup, Bulldog, DHC-1 Chipmunk, Tiger Moth, Auster, Luscombe 8, Jodel D112,
    Jodel D117, Jodel DR1050, Europa, SportCruiser, Bristell NG5, Van’s RV-6, Van’s RV-7,
    Van’s RV-8, Van’s RV-9, Van’s RV-12, Pitts Special, Extra 300, CAP 10, Decathlon, Yak-52`,
  ),
  ...listTypes(
    'microlightThreeAxis',
    `Skyranger, Skyranger Nynja, Eurofox, Flight Design CTSW, A-22 Foxbat, Jabiru UL, Thruster T600,
    Rans S-6, X-Air, CFM Shadow, Savannah`,
  ),
  ...listTypes(
    'microlightFlexwing',
    'P&M Quik, P&M QuikR, P&M GT450, Pegasus Quantum, Mainair Blade, Flylight PeaBee',
  ),
  ...listTypes('tmg', 'Grob G109, SF-25 Falke, HK36 Super Dimona'),
  ...listTypes('mep', 'Diamond DA42, PA-34 Seneca, PA-44 Seminole, Beech Duchess, Tecnam P2006T'),
];

/** Ignores case, spaces and punctuation, so that `pa28` matches `PA-28`. */
function normaliseName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Adds the short form that pilots log: `C152` for `Cessna 152`. */
function listSpellings({ name }: AircraftType): string[] {
  return [name, name.replace(/^Cessna /, 'C')].map(normaliseName);
}

export function combineWithCommonTypes(approvedTypes: AircraftType[]): AircraftType[] {
  return removeDuplicates([...COMMON_TYPES, ...approvedTypes], ({ name }) => normaliseName(name));
}

export function suggestAircraftTypes(types: AircraftType[], typedText: string): AircraftType[] {
  const query = normaliseName(typedText);
  return types
    .filter((type) => listSpellings(type).some((spelling) => spelling.includes(query)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function isListedAircraftType(types: AircraftType[], name: string): boolean {
  return types.some((type) => listSpellings(type).includes(normaliseName(name)));
}
