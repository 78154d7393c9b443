import { fireEvent, screen } from '@testing-library/react-native';

import { POPHAM } from '../../../test/airfields';
import { addContributionRoutes } from '../../../test/contributions';
import { serialisePersistedQueries } from '../../../test/persistedQueries';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { addAirfieldRoutes } from '../../../test/server/airfieldRoutes';
import { HttpError } from '../../../test/server/inMemoryServer';
import { startServer } from '../../../test/server/startServer';

const AIRFIELD_PATH = '/operator/airfields/{airfieldId}';
const RADIO = { label: 'Popham Radio', mhz: '129.805', confirmedOn: '2027-01-02' };

function publishAirfield(server, values) {
  addAirfieldRoutes(server, [{ ...POPHAM, ...values }], { operatedIds: [POPHAM.id] });
}

async function openEditor(values = {}) {
  const server = startServer();
  addContributionRoutes(server);
  publishAirfield(server, values);
  const app = await renderApp({ server, isSignedIn: true, tab: 'Account' });
  await pressButton(/^Popham/);
  await pressButton(/^Edit the page/);
  return app;
}

/** Refuses the first request with `errorCode`. Returns the bodies of all requests. */
function refuseFirstRequest(server, method: string, path: string, errorCode: string) {
  const bodies = [];
  server.addRoute(method, path, ({ body }) => {
    bodies.push(body);
    if (bodies.length === 1) throw new HttpError(409, errorCode);
  });
  return bodies;
}

async function publishConflictingFrequency() {
  const { server } = await openEditor({ frequencies: [RADIO] });
  await pressButton(/^Radio/);
  await fillField('Callsign', 'Popham Traffic');
  publishAirfield(server, { frequencies: [{ ...RADIO, mhz: '129.810' }] });
  const bodies = refuseFirstRequest(server, 'patch', AIRFIELD_PATH, 'edit_conflict');
  await pressButton('Publish changes');
  return bodies;
}

test('a conflict shows the other edit beside the operator’s own', async () => {
  await publishConflictingFrequency();

  expect(await screen.findByLabelText('Now')).toHaveTextContent(/129.810 · Popham Radio/);
  expect(screen.getByLabelText('Yours')).toHaveTextContent(/129.805 · Popham Traffic/);
});

test('each attempt sends the previous values that the operator has seen', async () => {
  const bodies = await publishConflictingFrequency();

  await pressButton('Replace with mine');

  await screen.findByText('Your page is updated');
  expect(bodies.map(({ previousValues }) => previousValues)).toEqual([
    { frequencies: [{ label: 'Popham Radio', mhz: '129.805' }] },
    { frequencies: [{ label: 'Popham Radio', mhz: '129.810' }] },
  ]);
});

test('a notice that another operator edited is shown before it is replaced', async () => {
  const notice = {
    id: 'notice',
    text: 'Soft',
    validFrom: '2027-01-08T00:00:00Z',
    validUntil: null,
  };
  const { server } = await openEditor({ notices: [notice] });
  await pressButton('Back');
  await pressButton(/^Notices/);
  await pressButton(/^Soft/);
  publishAirfield(server, { notices: [{ ...notice, text: 'Waterlogged' }] });
  refuseFirstRequest(server, 'put', `${AIRFIELD_PATH}/notices/{noticeId}`, 'edit_conflict');

  await pressButton('Publish notice');

  await screen.findByText('Someone else edited this');
  expect(screen.getByText('Waterlogged')).toBeOnTheScreen();
});

test('a strip that has never been public is sent for review', async () => {
  const { server } = await openEditor({ isPrivate: true });
  refuseFirstRequest(server, 'patch', AIRFIELD_PATH, 'review_required');
  fireEvent(await screen.findByRole('switch', { name: 'Private airfield' }), 'valueChange', false);
  await pressButton('Make public');

  await fillField('How can we check?', 'Ring the farm');
  await pressButton('Send for review');

  expect(await screen.findByText('In review to go public')).toBeOnTheScreen();
});

test('the phone stores a station’s status without its key', async () => {
  const { server, runtime } = await openEditor();
  const status = { stationId: 'ABCD2345', observation: null };
  server.addRoute('get', `${AIRFIELD_PATH}/weather-station`, () => status);
  server.addRoute('post', `${AIRFIELD_PATH}/weather-station`, () => ({ key: 'SECRETKEY' }));
  await pressButton(/^Weather station/);
  await pressButton('Make a new key');
  await pressButton('Replace the key');
  await screen.findByText('SECRETKEY');

  const storedText = serialisePersistedQueries(runtime);

  expect(storedText).toContain('ABCD2345');
  expect(storedText).not.toContain('SECRETKEY');
});
