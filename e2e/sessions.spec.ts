import {expect, test} from './support/fixtures';

test('acceptance 10: signing out on one device leaves the other signed in and syncing', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const phoneA = await openPhone(user);
  const phoneB = await openPhone(user);

  const signOutReply = phoneA.page.waitForResponse('**/api/auth/sign-out');
  await phoneA.press('Settings');
  await phoneA.press(/^Sign out/);
  await phoneA.press('Sign out');
  await signOutReply;
  await user.createMap({
    title: 'Deliveries',
    colour: 'orange',
    places: [{name: 'Yard door', lat: 60.17168, lon: 24.94566}],
  });

  await expect(phoneA.getButton('Email me a code')).toBeVisible();
  await expect(phoneB.getText('Yard door')).toBeVisible();
});
