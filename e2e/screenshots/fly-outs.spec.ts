import { getDemoEmail } from '../../dev/demoAccounts';
import { createAirfield, createOperatedAirfield, openAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { createFlyOut, joinFlyOut, startSharing } from '../support/flyOuts';
import { test } from '../support/phone';
import { setLocationStatus } from '../support/replay';
import { callApi, createSession, createUniqueEmail } from '../support/server';

async function openInbound(phone, name) {
  await phone.selectTab('Airfields');
  await openAirfield(phone, name);
  await phone.pressButton('Inbound');
}

test('live Fly-Out', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Plans' });
  await phone.pressButton(/^Fly-Outs/);
  await captureScreen(phone, 'fly-outs/list');
  await phone.pressButton(/^Fly-Out to Sandown/);
  await captureScreen(phone, 'fly-outs/live');
  await startSharing(phone);
  await phone.pressButton(/^G-DEMO You/);
  await captureScreen(phone, 'fly-outs/sharing');
  await phone.pressButton('Enlarge the map');
  await captureScreen(phone, 'fly-outs/enlarged');
  await phone.pressButton('Show the list');
  await scrollScreen(phone);
  await captureScreen(phone, 'fly-outs/live-end');
  await phone.pressButton(/^Inbound today/);
  await captureScreen(phone, 'fly-outs/inbound-visitor');
  await phone.pressButton('Back');
  await phone.pressButton(/^Sandown Runways/);
  await phone.pressButton('Weather');
  await captureScreen(phone, 'fly-outs/sharing-over-weather');
  await phone.pressButton(/^Sharing (your|on)/);
  await phone.pressButton('Fly-Out options');
  await captureScreen(phone, 'fly-outs/options');
  await phone.pressSheetButton('Pilots and invite code');
  await captureScreen(phone, 'fly-outs/members');
  await phone.pressButton('Back');
  await phone.goOffline();
  await setLocationStatus(phone, 'denied');
  await scrollScreen(phone, -5000);
  await captureScreen(phone, 'fly-outs/denied');
  await setLocationStatus(phone, 'full');
  // An open socket would still deliver positions.
  await phone.page.routeWebSocket(/\/socket$/, (socket) => socket.close());
  await phone.restartApp();
  await phone.selectTab('Plans');
  await phone.pressButton(/^Fly-Out to Sandown/);
  await captureScreen(phone, 'fly-outs/offline-restart');
  await phone.pressButton(/^Inbound today/);
  await captureScreen(phone, 'fly-outs/inbound-offline');
});

test('signed out', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Plans' });
  await phone.pressButton(/^Fly-Outs/);
  await captureScreen(phone, 'fly-outs/signed-out');
});

test('cancelled Fly-Out', async ({ openPhone }) => {
  const organiser = await createSession();
  const flyOut = await createFlyOut(organiser, await createAirfield());
  const phone = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await joinFlyOut(phone.session, flyOut);
  await phone.pressButton(/^Fly-Out to/);
  await phone.pressButton('Fly-Out options');
  await phone.pressSheetButton('Change my aircraft');
  await captureScreen(phone, 'fly-outs/aircraft-form');
  await phone.pressButton('Close');
  await callApi('DELETE', `/fly-outs/${flyOut.id}`, { session: organiser });
  await phone.getText('This Fly-Out is closed').waitFor();
  await captureScreen(phone, 'fly-outs/closed');
});

test('new Fly-Out', async ({ openPhone }) => {
  const phone = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await phone.pressButton(/^Fly-Outs/);
  await captureScreen(phone, 'fly-outs/empty');
  await phone.pressButton('Join with a code');
  await captureScreen(phone, 'fly-outs/join');
  await phone.pressButton('Close');
  await phone.pressButton('Start a Fly-Out');
  await phone.pressButton('Create Fly-Out');
  await captureScreen(phone, 'fly-outs/form-invalid');
  await phone.getControl('checkbox', 'Tomorrow').click();
  await phone.pressButton('Destination');
  await phone.fillField('Airfield name or ICAO code', 'Wellesbourne');
  await phone.getText(/^Wellesbourne/).click();
  await phone.fillField('Registration', 'gabcd');
  await captureScreen(phone, 'fly-outs/form');
  await phone.pressButton('Create Fly-Out');
  await captureScreen(phone, 'fly-outs/created');
  await phone.goOffline();
  await phone.returnToForeground();
  await captureScreen(phone, 'fly-outs/offline');
});

test('inbound schedule', async ({ openPhone }) => {
  const operator = await openPhone({ email: getDemoEmail('operator') });
  await openInbound(operator, 'Sandown');
  await operator.pressButton(/^G-DMPA DR400/);
  await captureScreen(operator, 'fly-outs/inbound-operator');

  const { airfield } = await createOperatedAirfield();
  for (const [state, name, email] of [
    ['observer', 'Popham', createUniqueEmail()],
    ['empty', airfield.name, createUniqueEmail()],
    ['guest', 'Popham', undefined],
  ]) {
    const phone = await openPhone({ email });
    await openInbound(phone, name);
    await captureScreen(phone, `fly-outs/inbound-${state}`);
  }
});
