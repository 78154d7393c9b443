import { describeDetail, formatEntry, listChangedEntries } from './labels';
import { buildRunway, buildStrip } from '../../../test/airfields';

test.each([
  ['elevationFt', 0, ['0 ft']],
  ['landingFeeGbp', '0.00', ['£0.00']],
  ['isPprRequired', false, ['No']],
  ['isPprRequired', null, []],
  ['fuels', ['avgas', 'jetA1'], ['Avgas', 'Jet A-1']],
])('%s of %j is shown as %j', (name, value, expected) => {
  expect(describeDetail(name, { [name]: value }).map(formatEntry)).toEqual(expected);
});

test('a runway correction marks only the end and attribute that changed', () => {
  const before = describeDetail('runways', { runways: buildStrip('08/26') });
  const runways = [buildRunway('08'), buildRunway('26', { circuitDirection: 'right' })];

  expect(listChangedEntries(describeDetail('runways', { runways }), before)).toMatchObject([
    { text: 'Runway 26', changedAttributes: ['Right hand'] },
  ]);
});
