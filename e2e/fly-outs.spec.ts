import { createAirfield } from './support/airfields';
import { createFlyOut, joinFlyOut, startSharing } from './support/flyOuts';
import { expect, test } from './support/phone';
import { createUniqueEmail } from './support/server';
import { getDemoEmail } from '../dev/demoAccounts';

const NEAR_REPLAYED_FLIGHT = { latitude: 50.9, longitude: -1.05 };

function getMarker(phone, registration) {
  return phone.getControl('button', `${registration} on the map`);
}

async function expectMarkerToMove(marker) {
  // The camera refits when an aircraft appears, which also moves the marker.
  await (await marker.elementHandle()).waitForElementState('stable');
  const initialBox = await marker.boundingBox();
  await expect.poll(() => marker.boundingBox(), { timeout: 30_000 }).not.toEqual(initialBox);
}

/** Returns the phones of an organiser in G-LEAD and a member in G-WING, each showing the Fly-Out. */
async function openSharedFlyOut(openPhone) {
  const destination = await createAirfield(NEAR_REPLAYED_FLIGHT);
  const organiser = await openPhone({ email: createUniqueEmail() });
  const member = await openPhone({ email: createUniqueEmail() });
  await joinFlyOut(member.session, await createFlyOut(organiser.session, destination));
  for (const phone of [organiser, member]) {
    await phone.selectTab('Plans');
    await phone.pressButton(/^Fly-Out to/);
  }
  return [organiser, member];
}

test('two members who share see both markers update within 30 seconds', async ({ openPhone }) => {
  const phones = await openSharedFlyOut(openPhone);
  await startSharing(phones[0], 6);
  await startSharing(phones[1], 10);
  const markers = phones.flatMap((phone) => [
    getMarker(phone, 'G-LEAD'),
    getMarker(phone, 'G-WING'),
  ]);
  for (const marker of markers) await marker.waitFor();

  await Promise.all(markers.map(expectMarkerToMove));
});

test('turning sharing off removes the marker from the other map', async ({ openPhone }) => {
  const [organiser, member] = await openSharedFlyOut(openPhone);
  await startSharing(member);
  await getMarker(organiser, 'G-WING').waitFor();
  await member.getControl('switch', 'Share my position').click();

  await expect(getMarker(organiser, 'G-WING')).toBeHidden();
});

test('a removed member loses the map at once', async ({ openPhone }) => {
  const [organiser, member] = await openSharedFlyOut(openPhone);
  await organiser.pressButton('Invite');
  await organiser.pressButton('Remove G-WING');
  await organiser.pressSheetButton('Remove');

  await expect(member.getText('This Fly-Out is closed')).toBeVisible();
});

test('a friend joins a new Fly-Out with its code', async ({ openPhone }) => {
  const destination = await createAirfield();
  const organiser = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await organiser.pressButton(/^Fly-Outs/);
  await organiser.pressButton('Start a Fly-Out');
  await organiser.getControl('checkbox', 'Tomorrow').click();
  await organiser.pressButton('Destination');
  await organiser.fillField('Airfield name or ICAO code', destination.name);
  await organiser.getText(destination.name).click();
  await organiser.pressButton('Create Fly-Out');
  const code = await organiser.getText(/^[A-Z\d]{3} [A-Z\d]{3}$/).textContent();

  const friend = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await friend.pressButton(/^Fly-Outs/);
  await friend.pressButton('Join with a code');
  await friend.fillField('Invite code', code);
  await friend.fillField('Your name', 'Amy Johnson');
  await friend.pressButton('Join');

  await expect(organiser.getText('Amy Johnson')).toBeVisible();
});

test('cancelling removes the Fly-Out for its members', async ({ openPhone }) => {
  const [organiser, member] = await openSharedFlyOut(openPhone);
  await organiser.pressButton('Fly-Out options');
  await organiser.pressSheetButton('Cancel Fly-Out');
  await organiser.getText('Cancel this Fly-Out?').waitFor();
  await organiser.pressSheetButton('Cancel Fly-Out');

  await expect(member.getText('This Fly-Out is closed')).toBeVisible();
});

test('the demo Fly-Out and inbound schedule have moving aircraft', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Plans' });
  await phone.pressButton(/^Fly-Out to Sandown/);
  await expectMarkerToMove(getMarker(phone, 'G-DMFA'));
  await phone.pressButton(/^Inbound today/);
  await expectMarkerToMove(getMarker(phone, 'G-DMPA'));
});
