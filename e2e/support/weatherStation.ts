import { createOperatedAirfield } from './airfields';
import type { Phone } from './phone';

/** Opens the station screen of a new airfield, as its operator. */
export async function openStationScreen(openPhone) {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const operator: Phone = await openPhone({ email: operatorEmail, tab: 'Account' });
  await operator.pressButton(new RegExp(`^${airfield.name}`));
  await operator.pressButton(/^Edit the page/);
  await operator.pressButton(/^Weather station/);
  return { operator, airfield };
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
