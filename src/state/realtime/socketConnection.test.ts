import { SocketConnection } from './socketConnection';
import { installSockets } from '../../../test/server/sockets';

async function openConnection() {
  jest.useFakeTimers();
  const tokens = { valid: 'first', stored: 'first' };
  const sockets = installSockets((token) => {
    if (token !== tokens.valid) throw new Error('The token has expired.');
  });
  const eventTypes = [];
  const connection = new SocketConnection({
    url: 'wss://chocks.test',
    getAccessToken: () => tokens.stored,
    renewAccessToken: async () => (tokens.stored = tokens.valid),
    onEvent: ({ type }) => eventTypes.push(type),
  });
  connection.connect();
  await jest.runAllTimersAsync();
  return { connection, sockets, tokens, eventTypes };
}

test('a dropped socket reconnects', async () => {
  const { sockets, eventTypes } = await openConnection();
  sockets.closeAll(1006);
  await jest.runAllTimersAsync();
  expect(eventTypes).toEqual(['ready', 'ready']);
});

test('an expired token is renewed for the next socket', async () => {
  const { sockets, tokens, eventTypes } = await openConnection();
  tokens.valid = 'second';
  sockets.closeAll(4401);
  await jest.runAllTimersAsync();
  expect(eventTypes).toEqual(['ready', 'ready']);
});

test('disconnecting cancels a pending reconnection', async () => {
  const { connection, sockets, eventTypes } = await openConnection();
  sockets.closeAll(1006);
  connection.disconnect();
  await jest.runAllTimersAsync();
  expect(eventTypes).toEqual(['ready']);
});
