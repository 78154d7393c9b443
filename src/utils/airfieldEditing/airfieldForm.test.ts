import { createFormValues, SECTION_NAMES, SECTION_SCHEMAS } from './airfieldForm';
import { hasConflict, pickChanges } from './details';
import { createOptionalIntegerSchema, parseFrequency, parseWebUrl } from './fieldSchemas';
import { createStripValues, parseDesignator, runwaysSchema } from './stripForm';
import { buildAirfield, buildRunway, buildStrip } from '../../../test/airfields';

const AIRFIELD = buildAirfield({
  icao: 'EGHP',
  elevationFt: 0,
  landingFeeGbp: '10.00',
  fuels: ['ul91', 'avgas'],
  websiteUrl: 'http://example.com/visit',
  frequencies: [{ label: null, mhz: '129.800', confirmedOn: '2027-01-02' }],
  runways: [
    buildRunway('21', { lengthM: 300, isClosed: true }),
    ...buildStrip('08L/26R', { circuitDirection: 'left', circuitHeightFt: 800 }),
  ],
});

function parseStrips(...strips) {
  return runwaysSchema.safeParse(strips.map((values) => ({ ...createStripValues(), ...values })));
}

test.each(SECTION_NAMES)('an untouched %s form has no changes', (section) => {
  const details = SECTION_SCHEMAS[section].parse(createFormValues(AIRFIELD));

  expect(pickChanges(AIRFIELD, details)).toEqual({});
});

test('an emptied field becomes unknown', () => {
  const details = SECTION_SCHEMAS.fees.parse({ ...createFormValues(AIRFIELD), landingFeeGbp: ' ' });

  expect(pickChanges(AIRFIELD, details)).toEqual({ landingFeeGbp: null });
});

test('a move due north sends both coordinates', () => {
  const position = { latitude: 52.1, longitude: -1 };

  expect(pickChanges(AIRFIELD, position)).toEqual({ latitude: 52.1, longitude: -1 });
});

test.each([
  ['10.00', false],
  ['15.00', false],
  ['12.00', true],
])(
  'changing a fee from 10.00 to 15.00 conflicts with a current fee of %s: %p',
  (landingFeeGbp, expected) => {
    expect(hasConflict({ landingFeeGbp: '15.00' }, AIRFIELD, { landingFeeGbp })).toBe(expected);
  },
);

test.each([
  ['8', '08'],
  ['26l', '26L'],
  ['08 / 26', '08'],
  ['26L/8R', '26L'],
  ['08/25', null],
  ['00', null],
  ['37', null],
])('designator %j parses to %j', (text, expected) => {
  expect(parseDesignator(text)).toBe(expected);
});

test.each([
  [{ designator: '18' }, ['18', '36']],
  [{ designator: '26L' }, ['26L', '08R']],
  [{ designator: '26', isOneWay: true }, ['26']],
])('strip %j has the ends %j', (values, expected) => {
  expect(parseStrips(values).data.map(({ designator }) => designator)).toEqual(expected);
});

test('a strip entered from both ends is reported on the second', () => {
  const { error } = parseStrips({ designator: '08' }, { designator: '26' });

  expect(error.issues).toMatchObject([{ path: [1, 'designator'], message: 'Already listed' }]);
});

test('the hidden end of a one-way strip is not validated', () => {
  const values = createStripValues([buildRunway('08'), buildRunway('26', { circuitHeightFt: 5 })]);

  expect(parseStrips({ ...values, isOneWay: true }).data).toEqual([buildRunway('08')]);
});

test('the heading of the opposite end is refused', () => {
  const { error } = parseStrips(createStripValues([buildRunway('08', { trueHeadingDeg: 259 })]));

  expect(error.issues).toMatchObject([{ path: [0, 'ends', 0, 'trueHeadingDeg'] }]);
});

test.each([
  ['129.8', '129.800'],
  ['129,805', '129.805'],
  ['120', '120.000'],
  ['129.803', null],
  ['144.000', null],
  ['129805', null],
])('frequency %j parses to %j', (text, expected) => {
  expect(parseFrequency(text)).toBe(expected);
});

test.each([
  [' www.example.com ', 'https://www.example.com'],
  ['Http://example.com/ppr?reg={registration}', 'http://example.com/ppr?reg={registration}'],
  ['javascript:alert(1)', null],
  ['tower@example.com', null],
  ['example', null],
])('web address %j parses to %j', (text, expected) => {
  expect(parseWebUrl(text)).toBe(expected);
});

test.each([
  ['1,200', 1200],
  ['-3', -3],
  ['1,2', undefined],
  ['12.5', undefined],
])('integer %j parses to %j', (text, expected) => {
  expect(createOptionalIntegerSchema(-50, 4500).safeParse(text).data).toBe(expected);
});
