import {screen} from '@testing-library/react-native';
import {Button} from 'react-native';

import {createFakeServices} from '@test/fakes/createFakeServices';
import {advanceTime, fillField, press, renderApp} from '@test/renderApp';
import {respond} from '@test/server/http';
import {InMemoryServer} from '@test/server/InMemoryServer';

const PROVIDER = {
  id: 'work',
  name: 'Work',
  kind: 'oidc',
  issuer: 'https://issuer.test',
  clientId: 'app',
};

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

function configureProviders(providers: object[]) {
  server.addRoutes({'GET /auth/providers': () => respond({providers})});
}

test('explains a malformed email address', async () => {
  await renderApp({server});

  await fillField('Email address', 'aino@');
  await press('Email me a code');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an email address, like name@example.com.',
  );
});

test('ignores spaces around a pasted email address', async () => {
  await renderApp({server});

  await fillField('Email address', ' aino@example.com ');
  await press('Email me a code');

  expect(server.getRequests('POST /auth/code')[0].body).toEqual({
    email: 'aino@example.com',
  });
});

test('says so when there is no connection', async () => {
  server.setReachable(false);
  await renderApp({server});

  await fillField('Email address', 'aino@example.com');
  await press('Email me a code');

  expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
});

test('reuses the code already sent after going back', async () => {
  await renderApp({server});
  await fillField('Email address', 'aino@example.com');
  await press('Email me a code');

  await press('Back');
  await press('Email me a code');

  expect(screen.getByText('Check your email')).toBeVisible();
  expect(server.getRequests('POST /auth/code')).toHaveLength(1);
});

test('shows no social button when no provider is configured', async () => {
  await renderApp({server});

  expect(screen.queryByRole('button', {name: /Continue with/})).toBeNull();
});

test('hides a provider that the phone does not support', async () => {
  configureProviders([
    PROVIDER,
    {...PROVIDER, id: 'apple', name: 'Apple', kind: 'apple'},
  ]);
  const services = createFakeServices();
  services.socialSignIn.supportedKinds = ['oidc'];

  await renderApp({server, services});

  expect(
    await screen.findByRole('button', {name: /Continue with/}),
  ).toHaveTextContent('Continue with Work');
});

test('uses the platform’s own button for Sign in with Apple', async () => {
  configureProviders([{...PROVIDER, name: 'Apple', kind: 'apple'}]);
  const services = createFakeServices();
  services.socialSignIn.AppleButton = props => (
    <Button title="System button" {...props} />
  );
  await renderApp({server, services});

  await press('System button');

  expect(services.socialSignIn.requests).toMatchObject([{kind: 'apple'}]);
});

test('signs in through a configured provider', async () => {
  configureProviders([PROVIDER]);
  const account = server.addUser();
  const services = await renderApp({server});
  services.socialSignIn.credential = {idToken: account.email, nonce: 'nonce'};

  await press('Continue with Work');

  expect(await screen.findByRole('button', {name: 'Settings'})).toBeVisible();
});

test('returns to sign-in with the email filled in when the session ends', async () => {
  const account = server.addUser();
  const services = await renderApp({server, account});
  screen.unmount();
  server.database.sessions.clear();

  await renderApp({server, services});
  await advanceTime();

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    account.email,
  );
});
