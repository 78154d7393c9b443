import { screen, waitFor } from '@testing-library/react-native';

import { buildFlight } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';

async function openExport() {
  const flight = [buildFlight({ date: '2025-08-10' }), buildFlight({ date: '2026-08-10' })];
  const { services } = await renderApp({ tab: 'Logbook', records: { flight } });
  await pressButton('More options');
  await pressButton(/^Export/);
  return services.files;
}

async function waitForSharedFile(shareFile) {
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.calls[0][0];
}

test('the flights CSV holds only the chosen year', async () => {
  const files = await openExport();

  await pressControl('checkbox', '2025');
  await pressControl('radio', /^Flights/);
  await pressButton('Share flights');

  const { text } = await waitForSharedFile(files.shareTextFile);
  expect(text.match(/^\d{4}-\d\d-\d\d/gm)).toEqual(['2025-08-10']);
});

test('the PDF carries the typed name as text', async () => {
  const files = await openExport();

  await fillField('Name on each page', 'A <Jones>');
  await pressButton('Share PDF');

  expect((await waitForSharedFile(files.sharePdf)).html).toContain('A &#60;Jones&#62;');
});

test('a failed share is reported', async () => {
  const files = await openExport();
  files.sharePdf.mockRejectedValue(new Error('disk full'));

  await pressButton('Share PDF');

  expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
});
