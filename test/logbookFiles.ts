import Papa from 'papaparse';

import { suggestChoices } from '../src/utils/logbookImport/choices';
import { openLogbookFile } from '../src/utils/logbookImport/logbookFile';
import { parseFlights } from '../src/utils/logbookImport/parseFlights';

const FOREFLIGHT_HEADINGS =
  'Date,AircraftID,From,To,Route,TimeOut,TimeOff,TimeOn,TimeIn,OnDuty,OffDuty,TotalTime,PIC,SIC,Night,Solo,CrossCountry,PICUS,MultiPilot,IFR,Examiner,NVG,NVG Ops,Distance,ActualInstrument,SimulatedInstrument,HobbsStart,HobbsEnd,TachStart,TachEnd,Holds,Approach1,Approach2,Approach3,Approach4,Approach5,Approach6,DualGiven,DualReceived,SimulatedFlight,GroundTraining,GroundTrainingGiven,InstructorName,InstructorComments,Person1,Person2,Person3,Person4,Person5,Person6,PilotComments,Flight Review (FAA),IPC (FAA),Checkride (FAA),FAA 61.58 (FAA),NVG Proficiency (FAA),DayTakeoffs,DayLandingsFullStop,NightTakeoffs,NightLandingsFullStop,AllLandings';
const FOREFLIGHT_ZERO_HEADINGS = /^(SIC|Night|Solo|.*Instrument|Hobbs.*|Tach.*|DualGiven)$/;
const FOREFLIGHT_PREAMBLE = `ForeFlight Logbook Import,This row is required for importing into ForeFlight.
,,
Aircraft Table,,
AircraftID,TypeCode,Year,Make,Model,GearType,EngineType,equipType (FAA),aircraftClass (FAA)
G-TEST,C152,,Cessna,152,fixed_tricycle,Piston,aircraft,airplane_single_engine_land
SIM1,FMX,,Redbird,FMX,,,batd,airplane_single_engine_land
,,
Flights Table,,
`;

/** A ForeFlight export whose `flights` are given by heading. Its first flight is on line 10. */
export function buildForeFlightFile(flights) {
  const fields = FOREFLIGHT_HEADINGS.split(',');
  const data = flights.map((flight) =>
    fields.map(
      (heading) => flight[heading] ?? (FOREFLIGHT_ZERO_HEADINGS.test(heading) ? '0.0' : ''),
    ),
  );
  return FOREFLIGHT_PREAMBLE + Papa.unparse({ fields, data }, { newline: '\n' });
}

/** Runs the importer on 2027-01-08 with its default choices, apart from `overrides`. */
export function importBytes(bytes: Uint8Array, overrides = {}) {
  const file = openLogbookFile(bytes);
  if ('refusalReason' in file) return file;
  const { choices, openQuestions } = suggestChoices(file);
  const logbook = parseFlights(file, { ...choices, ...overrides }, '2027-01-08');
  return {
    ...logbook,
    format: file.format.name,
    rowCount: file.rows.length,
    openQuestions,
  };
}

export function importText(text: string, overrides = {}) {
  return importBytes(Buffer.from(text), overrides);
}
