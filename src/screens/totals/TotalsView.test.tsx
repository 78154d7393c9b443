import { act, screen } from '@testing-library/react-native';

import { buildFlight } from '../../../test/builders';
import { buildBroughtForward } from '../../../test/pilotRecords';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { usePreferences } from '../../state/preferences';

async function openTotals(records) {
  await renderApp({ tab: 'Logbook', records });
  await pressControl('tab', 'Totals');
}

test('totals brought forward add to the logged flights by default', async () => {
  await openTotals({ flight: [buildFlight()] });

  await pressButton(/^Bring totals forward/);
  await fillField('P1', '100:20');
  await fillField('Dual', '50.5');
  await pressButton('Save totals');

  expect(await screen.findByRole('button', { name: 'Total time 151:50' })).toBeOnTheScreen();
});

test('totals that overlap another set are refused', async () => {
  await openTotals({ broughtForward: [buildBroughtForward({ aircraftClass: 'sep' })] });

  await pressButton('Brought forward 150:00');
  await pressButton('Add totals for another class');
  await fillField('P1', '10');
  await pressButton('Save totals');

  expect(await screen.findByText(/^Your other totals already cover this/)).toBeOnTheScreen();
});

test('overlapping totals from two phones count once', async () => {
  await openTotals({
    broughtForward: [buildBroughtForward(), buildBroughtForward({ aircraftClass: 'sep' })],
  });

  expect(screen.getByRole('button', { name: 'Total time 150:00' })).toBeOnTheScreen();
});

test('tapping a figure lists the flights behind it', async () => {
  await openTotals({
    flight: [buildFlight({ date: '2026-12-12' }), buildFlight({ date: '2026-12-11' })],
  });

  await pressButton('28 days 1:00');

  expect(await screen.findByLabelText('Flights 1')).toBeOnTheScreen();
});

test('hours follow the decimal setting', async () => {
  await openTotals({ flight: [buildFlight({ blockMinutes: 90 })] });

  await act(async () => usePreferences.setState({ durationFormat: 'decimal' }));

  expect(screen.getByRole('button', { name: 'Total time 1.5' })).toBeOnTheScreen();
});
