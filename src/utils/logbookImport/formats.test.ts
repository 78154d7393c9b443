import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { buildForeFlightFile, importBytes, importText } from '../../../test/logbookFiles';

function importSample(name) {
  return importBytes(readFileSync(`test/logbooks/${name}`));
}

function importForeFlightRow(values) {
  return importText(buildForeFlightFile([{ Date: '2026-06-14', AircraftID: 'G-TEST', ...values }]));
}

test.each([
  ['skydemon.csv', 'skydemon'],
  ['myflightbook.csv', 'myflightbook'],
  ['logten.txt', 'logten'],
  ['pilotlog.csv', 'pilotlog'],
  ['spreadsheet.csv', 'spreadsheet'],
  ['paperLayout.csv', 'spreadsheet'],
])('%s gives the same two flights', (name, format) => {
  expect(importSample(name)).toMatchObject({
    format,
    issues: [],
    flights: [
      {
        date: '2026-06-14',
        registration: 'G-TEST',
        aircraftType: 'C152',
        departure: 'EGHP',
        arrival: 'EGHN',
        offBlocksAt: '2026-06-14T09:05:00Z',
        takeoffAt: null,
        blockMinutes: 72,
        capacity: 'p1',
        captain: '',
        dayTakeoffCount: 1,
        dayLandingCount: 1,
        remarks: 'Lunch, then home',
        fuelCostGbp: null,
      },
      {
        date: '2026-11-03',
        blockMinutes: 48,
        nightMinutes: 48,
        capacity: 'put',
        captain: 'A Jones',
        dayLandingCount: 0,
        nightTakeoffCount: 3,
        nightLandingCount: 3,
      },
    ],
  });
});

test.each([
  ['myflightbook.csv', 'sep'],
  ['pilotlog.csv', 'sep'],
  ['skydemon.csv', null],
])('%s gives the class %s', (name, aircraftClass) => {
  expect(importSample(name).flights[0].aircraftClass).toBe(aircraftClass);
});

test.each(['pilotlog.csv', 'myflightbook.csv'])(
  'contact details in %s are not imported',
  (name) => {
    expect(JSON.stringify(importSample(name).flights)).not.toMatch(/900123|example\.com/);
  },
);

describe('ForeFlight', () => {
  test('type and class come from the aircraft table', () => {
    expect(importForeFlightRow({ TotalTime: '2' }).flights).toMatchObject([
      { aircraftType: 'C152', aircraftClass: 'sep', blockMinutes: 120, meterEnd: null },
    ]);
  });

  test('a model name that looks like a date does not hide the flights table', () => {
    const text = buildForeFlightFile([{ Date: '2026-06-14', TotalTime: '1' }]);

    expect(importText(text.replace('Cessna,152', 'Bellanca,14-19-20')).flights).toHaveLength(1);
  });

  test('touch-and-goes count as day landings', () => {
    const { flights } = importForeFlightRow({
      TotalTime: '1',
      DayLandingsFullStop: 1,
      NightLandingsFullStop: 1,
      AllLandings: 5,
    });

    expect(flights).toMatchObject([{ dayLandingCount: 4, nightLandingCount: 1 }]);
  });

  test('only the name of the instructor is imported', () => {
    const { flights } = importForeFlightRow({
      TotalTime: '1',
      DualReceived: '1',
      Person1: 'A Jones;Instructor;jones@example.com;07700900123',
    });

    expect(flights).toMatchObject([{ captain: 'A Jones', remarks: '' }]);
  });

  test('a comment loses its extra quotes', () => {
    expect(
      importForeFlightRow({ TotalTime: '1', PilotComments: '"Stalls"' }).flights[0].remarks,
    ).toBe('Stalls');
  });

  test('ground training is reported and not imported', () => {
    expect(importForeFlightRow({ AircraftID: '', GroundTraining: '2.0' })).toMatchObject({
      flights: [],
      issues: [{ lineNumber: 10, reason: 'groundTraining', isSkipped: true }],
    });
  });

  test('a simulator session keeps its time under the simulator class', () => {
    expect(
      importForeFlightRow({ AircraftID: 'SIM1', SimulatedFlight: '1.5' }).flights,
    ).toMatchObject([{ aircraftClass: 'simulator', blockMinutes: 90 }]);
  });
});

test('a LogTen remark that spans lines stays in its row', () => {
  const { flights } = importText(
    'flight_flightDate\tflight_remarks\tflight_totalTime\n2026-06-14\tFirst\nSecond\t1:30',
  );

  expect(flights).toMatchObject([{ remarks: 'First\nSecond', blockMinutes: 90 }]);
});

test('PILOTLOG previous experience is reported and not imported', () => {
  expect(importText('mcc_DATE;IS_PREVEXP;TIME_TOTAL\n19-4-2007;True;600')).toMatchObject({
    flights: [],
    issues: [{ reason: 'broughtForward' }],
  });
});

test('a Garmin Pilot time on a distant date is left out', () => {
  const text =
    'Date,Time Out,Total Duration,PIC Duration\n2026-01-01,2026-03-01T14:00:00Z,1.50,1.50';

  expect(importText(text)).toMatchObject({
    flights: [{ offBlocksAt: null, blockMinutes: 90 }],
    issues: [{ reason: 'timeOnAnotherDate' }],
  });
});

test('a file without a date column takes the date from off blocks', () => {
  const text = 'Departure,Arrival,Off Block,On Block\nLSZH,LSGG,8/15/2026 04:00,8/15/2026 06:07';

  expect(importText(text).flights).toMatchObject([
    { date: '2026-08-15', departure: 'LSZH', blockMinutes: 127 },
  ]);
});

test('a two-row header gives the same flights with its columns in reverse order', () => {
  const { data } = Papa.parse(readFileSync('test/logbooks/paperLayout.csv', 'utf8'));

  const { flights } = importText(Papa.unparse(data.map((cells) => cells.reverse())));

  expect(flights).toEqual(importSample('paperLayout.csv').flights);
});

test('times that precede their places are matched to them', () => {
  expect(
    importText('Date,Time,From,Time,To\n14/06/2026,0905,EGHP,1017,EGHN').flights,
  ).toMatchObject([{ offBlocksAt: '2026-06-14T09:05:00Z', blockMinutes: 72 }]);
});
