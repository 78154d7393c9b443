import { createAirfield, openAirfield } from './support/airfields';
import { expect, type Phone, test } from './support/phone';

async function submitDescription(phone: Phone, text: string) {
  await phone.fillField('Describe an airfield', text);
  await phone.pressButton('Search');
}

test('a description becomes chips, and removing one widens the search', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');
  await phone.pressButton('Set as home');
  await phone.pressButton('Back');
  await phone.selectTab('Describe');

  await submitDescription(phone, 'grass strip with a café within 40 miles');

  await expect(phone.getControl('button', /^Remove /)).toContainText([
    'Grass',
    'Café',
    'Within 40 nm',
  ]);
  await expect(phone.getText('Old Sarum')).toBeVisible();
  await expect(phone.getText('Blackbushe')).toBeHidden();

  await phone.pressButton('Remove Grass');

  await expect(phone.getText('Blackbushe')).toBeVisible();
});

test('a private airfield is not a match', async ({ openPhone }) => {
  await createAirfield({
    isPrivate: true,
    runways: [{ designator: '09', surface: 'grass', lengthM: 5000 }],
  });
  const phone = await openPhone();
  await phone.pressButton('Describe an airfield');

  await submitDescription(phone, 'grass over 4500 m');

  await expect(phone.getText('No airfield matches')).toBeVisible();
});

test('a description that sets no filter says so', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton('Describe an airfield');

  await submitDescription(phone, 'somewhere sunny');

  await expect(phone.getText('We didn’t understand that')).toBeVisible();
});
