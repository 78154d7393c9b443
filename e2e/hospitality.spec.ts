import { openAirfield } from './support/airfields';
import { expect, test } from './support/phone';

test('an airfield lists the café on its doorstep first', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');

  await phone.pressButton('Food');

  await expect(phone.getControl('button', /\d mi$/).first()).toContainText(
    /The Old Tower Café.*Mon–Sun 08:30–16:00.*0\.1 mi/s,
  );
});

test('the Food tab leads to every place near an airfield', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');
  await phone.pressButton('Set as home');
  await phone.pressButton('Back');

  await phone.selectTab('Food');
  await phone.getText(/places within 3 miles$/).click();

  await expect(phone.getControl('heading', 'Food near Popham')).toBeVisible();
});
