import {fetchSignInCode} from '../../dev/mail/fetchSignInCode';
import {createEmail, expect, test} from '../support/fixtures';
import {captureOnceVisible, captureScreen} from '../support/screenshots';
import {MAIL_URL} from '../support/stack';

test('signing in for the first time', async ({openPhone}) => {
  const email = createEmail('aino');
  const phone = await openPhone();
  await expect(phone.map).toBeVisible();
  await captureScreen(phone, 'sign-in');

  await phone.getField('Email address').fill('aino@');
  await phone.press('Email me a code');
  await captureScreen(phone, 'sign-in-invalid');

  await phone.requestCode(email);
  const code = await fetchSignInCode(MAIL_URL, email);
  await phone.getField('Sign-in code').fill('481');
  await captureScreen(phone, 'sign-in-code');

  await phone
    .getField('Sign-in code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'sign-in-code-wrong');

  await phone.getField('Sign-in code').fill(code);
  await phone.getField('Display name').fill('Aino');
  await captureScreen(phone, 'sign-in-name');

  await phone.press('Continue');
  await expect(phone.getText('Tap the map to choose a square')).toBeVisible();
  await captureScreen(phone, 'home-empty');
});

test('an expired session', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser());
  await phone.page.route('**/api/events', route =>
    route.fulfill({status: 401}),
  );

  await phone.press('Events');
  await captureOnceVisible(phone, /^Please sign in again/, 'sign-in-expired');
});
