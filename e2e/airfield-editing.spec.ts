import { createOperatedAirfield, openAirfield } from './support/airfields';
import { uploadPhoto } from './support/contributions';
import { expect, test } from './support/phone';

test('an operator’s notice, closure and photo reach a guest', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const operator = await openPhone({ email: operatorEmail, tab: 'Account' });
  await operator.pressButton(new RegExp(`^${airfield.name}`));

  await operator.pressButton(/^Notices/);
  await operator.pressButton('Post a notice');
  await operator.fillField('Notice', '<b>Ground soft</b>');
  await operator.getControl('checkbox', 'No end').click();
  await operator.pressButton('Publish notice');
  await operator.pressButton('Back');
  await operator.pressButton(/^Edit the page/);
  await uploadPhoto(operator);
  await operator.pressButton(/^Runways/);
  await operator.getControl('switch', '06 closed').click();
  await operator.pressButton('Publish changes');
  await operator.getText('Your page is updated').waitFor();

  const guest = await openPhone();
  await openAirfield(guest, airfield.name);
  await expect(guest.getText('<b>Ground soft</b>')).toBeVisible();
  await expect(guest.getText('06 closed')).toBeVisible();
  const photo = guest.page.getByAltText(`Photo of ${airfield.name}`);
  await expect(photo).toHaveJSProperty('naturalWidth', 640);
});
