import { renderLogbookHtml } from './printHtml';
import { buildFlight } from '../../../test/builders';
import { buildBroughtForward } from '../../../test/pilotRecords';

test.each([
  [null, true],
  ['sep', false],
])('with earlier totals of class %s, the SE total has a note: %s', (aircraftClass, expected) => {
  const html = renderLogbookHtml({
    pilotName: '',
    flights: [buildFlight()],
    broughtForward: [buildBroughtForward({ aircraftClass })],
    range: { startDate: '2026-01-01', endDate: '2026-12-31' },
  });

  expect(html.includes('SE and ME leave out')).toBe(expected);
});
