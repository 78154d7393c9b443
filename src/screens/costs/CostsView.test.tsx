import { screen, waitFor } from '@testing-library/react-native';

import { buildAircraft, buildFlight } from '../../../test/builders';
import { buildExpense } from '../../../test/pilotRecords';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

async function openCosts(records) {
  const app = await renderApp({ tab: 'Logbook', records });
  await pressControl('tab', 'Costs');
  return app;
}

test('a month reached through its year’s bar shows pence', async () => {
  await openCosts({ flight: [buildFlight({ date: '2022-12-10', aircraftCostGbp: '192.50' })] });

  await pressButton('12 months');
  await pressControl('radio', 'All time');
  await pressButton('2022 £193');
  await pressButton('Year');
  await pressControl('radio', 'Month');

  expect(await screen.findByRole('button', { name: 'Spent on flying £192.50' })).toBeOnTheScreen();
});

test('removing an amount change restores the earlier amount', async () => {
  const amountChanges = [{ fromDate: '2027-01-01', amountGbp: '120.00' }];
  await openCosts({
    expense: [
      buildExpense({
        description: 'Group dues',
        date: '2026-12-01',
        recurrence: 'monthly',
        amountChanges,
      }),
    ],
  });

  await pressButton(/Group dues/);
  await pressButton('Remove the change of 1 Jan 2027');
  await pressButton('Save expense');

  expect(await screen.findByRole('button', { name: 'Spent on flying £190' })).toBeOnTheScreen();
});

test('Undo restores flights that were costed at today’s rates', async () => {
  const flight = buildFlight();
  const { runtime } = await openCosts({ aircraft: [buildAircraft()], flight: [flight] });
  await pressButton(/1 flight has no cost/);
  await pressButton(/Use today’s hourly rates/);
  await screen.findByRole('button', { name: 'Spent on flying £150' });

  await pressButton('Undo');

  await waitFor(() => expect(runtime.logbook.getRecords('flight')).toEqual([flight]));
});
