import { openAirfieldEditor } from './contributions';
import type { Phone } from './phone';

export async function openStationScreen(operator: Phone, airfieldName: string) {
  await openAirfieldEditor(operator, airfieldName);
  await operator.pressButton(/^Weather station/);
}

/** Uploads `measurements`, a query string, with the settings that are on the operator's screen. */
export async function uploadReading(operator: Phone, measurements: string) {
  await operator.getControl('button', 'Copy Station key').waitFor();
  const [host, path, stationId, key] = await Promise.all(
    ['Server', 'Path', 'Station ID', 'Station key'].map((label) =>
      operator.getText(label).locator('xpath=following-sibling::*').textContent(),
    ),
  );
  const response = await fetch(
    `http://${host}${path}ID=${stationId}&PASSWORD=${key}&${measurements}`,
  );
  if (!response.ok) throw new Error(`The station upload returned ${response.status}.`);
}
