import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function requestCode() {
  await pressButton('Sign in');
  await fillField('Email address', ' Amy@Example.com ');
  await pressButton('Email me a code');
}

test('a pasted code signs in without another tap', async () => {
  await renderApp({ tab: 'Account' });
  await requestCode();

  await fillField('Six-digit code', '246 810');

  expect(await screen.findByText('amy@example.com')).toBeOnTheScreen();
});

test('a wrong code says so', async () => {
  await renderApp({ tab: 'Account' });
  await requestCode();

  await fillField('Six-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('requesting a code offline says so', async () => {
  const { server } = await renderApp({ tab: 'Account' });
  server.setOffline(true);

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
});
