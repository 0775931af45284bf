import {screen} from '@testing-library/react-native';

import type {FakeServices} from '@test/fakes/createFakeServices';
import {advanceTime, fillField, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

const EMAIL = 'aino@example.com';
const NAME_STEP_TITLE = 'What should we call you?';

let server: InMemoryServer;
let services: FakeServices;

function getSentCode(): string {
  return server.database.signInCodes.get(EMAIL)!;
}

beforeEach(async () => {
  server = new InMemoryServer();
  services = await renderApp({server});
  await fillField('Email address', EMAIL);
  await press('Email me a code');
});

test('signs in as soon as the sixth digit is entered', async () => {
  await fillField('Sign-in code', getSentCode());

  expect(screen.getByText(NAME_STEP_TITLE)).toBeVisible();
});

test('offers the field to one-time code autofill', () => {
  expect(screen.getByLabelText('Sign-in code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

test('signs in with a code from the clipboard', async () => {
  services.clipboard.text = `${getSentCode()} is your code`;

  await press('Paste code');

  expect(screen.getByText(NAME_STEP_TITLE)).toBeVisible();
});

test('says when the clipboard holds no code', async () => {
  await press('Paste code');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Copy the 6-digit code/);
});

test('says that a wrong code is wrong', async () => {
  server.database.signInCodes.set(EMAIL, '111111');

  await fillField('Sign-in code', '222222');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That code isn’t right/);
});

test('says that an expired code has expired', async () => {
  server.database.signInCodes.delete(EMAIL);

  await fillField('Sign-in code', '222222');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That code has expired/);
});

test('keeps the code for another try when the connection fails', async () => {
  server.setReachable(false);
  await fillField('Sign-in code', getSentCode());
  server.setReachable(true);

  await press('Sign in');

  expect(screen.getByText(NAME_STEP_TITLE)).toBeVisible();
});

test('offers no resend during the waiting period', () => {
  expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();
});

test('sends a new code after the waiting period', async () => {
  await advanceTime(61_000);

  await press('Send a new code');

  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});
