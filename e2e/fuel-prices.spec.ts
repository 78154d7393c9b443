import { openAirfield } from './support/airfields';
import { expect, test } from './support/phone';

test('a forecourt names each grade of road fuel, with E5 first', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');
  await phone.pressButton('Fuel');
  await expect(phone.getText('Road fuel, not aviation fuel')).toBeVisible();

  await phone.getText('E5').click();

  await expect(phone.page.getByRole('dialog').getByText(/unleaded|diesel/)).toHaveText([
    'E5 super unleaded',
    'E10 unleaded',
    'B7 diesel',
    'B7 premium diesel',
  ]);
});

test('prices are unavailable until the signal returns', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');
  await phone.goOffline();
  await phone.pressButton('Fuel');
  await expect(phone.getText('Fuel prices are unavailable')).toBeVisible();

  await phone.goOnline();

  await expect(phone.getText(/^\d{3}\.9 p\/L$/)).toBeVisible();
});
