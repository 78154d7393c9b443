import { screen } from '@testing-library/react-native';

import { POPHAM } from '../../../test/airfields';
import { addContributionRoutes } from '../../../test/contributions';
import { serialisePersistedQueries } from '../../../test/persistedQueries';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { addAirfieldRoutes } from '../../../test/server/airfieldRoutes';
import { HttpError } from '../../../test/server/inMemoryServer';
import { startServer } from '../../../test/server/startServer';

async function openMyContributions() {
  const server = startServer();
  const bodies = addContributionRoutes(server);
  await renderApp({ server, isSignedIn: true, tab: 'Account' });
  await pressButton(/^My contributions/);
  return { server, bodies };
}

async function openFeesCorrection() {
  await pressButton(/^Suggest a correction/);
  await fillField('Airfield name or ICAO code', 'EGHP');
  await pressButton(/^Popham/);
  await pressButton(/^Fees and hours/);
}

test('a correction sends the old and new values of only the changed field', async () => {
  const { bodies } = await openMyContributions();
  await openFeesCorrection();

  await fillField('Landing fee', '12.5');
  await pressButton('Send for review');

  await screen.findByText('Thank you. Sent for review.');
  expect(bodies[0].previousValues).toEqual({ landingFeeGbp: null });
  expect(bodies[0].proposal.changes).toEqual({ landingFeeGbp: '12.50' });
});

test('a correction of an outdated page shows the current value', async () => {
  const { server } = await openMyContributions();
  await openFeesCorrection();
  await fillField('Landing fee', '12.5');
  addAirfieldRoutes(server, [{ ...POPHAM, landingFeeGbp: '14.00' }]);
  server.addRoute('post', '/contributions', () =>
    Promise.reject(new HttpError(409, 'edit_conflict')),
  );

  await pressButton('Send for review');

  expect(await screen.findByLabelText('Now')).toHaveTextContent(/£14.00/);
});

test('a correction without a change is not sent', async () => {
  const { bodies } = await openMyContributions();
  await openFeesCorrection();

  await pressButton('Send for review');

  await screen.findByText('Change something first.');
  expect(bodies).toEqual([]);
});

test('a retry after a lost response repeats the ID', async () => {
  const { server, bodies } = await openMyContributions();
  await pressButton(/^Add an aircraft type/);
  await fillField('Type', 'Sonex');
  server.interceptRequest = (sendRequest) => sendRequest().then(() => Promise.reject(new Error()));
  await pressButton('Send for review');
  await screen.findByRole('alert');

  server.setOffline(false);
  await pressButton('Send for review');

  await screen.findByText('Thank you. Sent for review.');
  expect(bodies[1].id).toBe(bodies[0].id);
});

test('a new airfield needs a position, a name and a runway number', async () => {
  await openMyContributions();
  await pressButton(/^Add a missing airfield/);

  await pressButton('Send for review');

  expect((await screen.findAllByRole('alert')).map((alert) => alert.props.children)).toEqual([
    'Place the airfield on the map',
    'Enter the airfield’s name',
    'Enter 01 to 36',
  ]);
});

test('the phone stores a moderator’s Review Queue', async () => {
  const server = startServer();
  server.addRoute('get', '/account', ({ accessToken }) => ({
    ...server.accounts.getProfile(accessToken),
    isModerator: true,
  }));
  server.addRoute('get', '/review-queue', () => ({
    count: 1,
    results: [{ note: 'From the tower' }],
  }));
  const { runtime } = await renderApp({ server, isSignedIn: true, tab: 'Account' });

  await screen.findByText('1 waiting');

  expect(serialisePersistedQueries(runtime)).toContain('From the tower');
});

test('a suggested type fills in its class', async () => {
  await renderApp({ tab: 'Account' });
  await pressButton(/^My aircraft/);
  await pressButton('Add aircraft');

  await fillField('Type', 'c42');
  await pressButton('Ikarus C42');

  expect(await screen.findByText('Three-axis microlight')).toBeOnTheScreen();
});

test('an aircraft is saved with a type that is still under review', async () => {
  const server = startServer();
  addContributionRoutes(server);
  const { runtime } = await renderApp({ server, isSignedIn: true, tab: 'Account' });
  await pressButton(/^My aircraft/);
  await pressButton('Add aircraft');
  await fillField('Registration', 'G-SONX');
  await fillField('Type', 'Sonex');
  await pressButton('Suggest it for the list');
  await pressButton('Send for review');

  await pressButton('Save aircraft');

  await screen.findByText('G-SONX saved');
  expect(runtime.logbook.getRecords('aircraft')).toMatchObject([{ aircraftType: 'Sonex' }]);
});
