import { formatCostsCsv } from './costsCsv';
import { buildFlight } from '../../../test/builders';
import { buildExpense } from '../../../test/pilotRecords';
import { listCostItems } from '../costs/costItems';

test('each cost line and each payment of a repeating expense has a row', () => {
  const flight = buildFlight({ aircraftCostGbp: '150.00', passengerContributionGbp: '37.55' });
  const items = listCostItems([flight], [buildExpense({ recurrence: 'monthly' })], '2026-09-15');

  expect(
    formatCostsCsv(items, () => undefined)
      .trim()
      .split('\r\n'),
  ).toEqual([
    'Date,Kind,Category,Description,Aircraft,Amount (GBP)',
    '2026-08-01,Expense,Dues,Dues,,95',
    '2026-08-10,Flight,Aircraft time,EGHP → EGHN,G-TEST,150',
    '2026-08-10,Flight,Passengers paid,EGHP → EGHN,G-TEST,-37.55',
    '2026-09-01,Expense,Dues,Dues,,95',
  ]);
});
