import {expect, test} from '../support/fixtures';
import {captureOnceVisible} from '../support/screenshots';

test('a screen that fails to render', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser());
  // React throws when it has to render an object as text.
  await phone.page.route('**/api/events', route =>
    route.fulfill({json: {events: [{id: 'malformed', title: {}}]}}),
  );

  await phone.press('Events');
  await captureOnceVisible(phone, 'Something went wrong', 'crash');

  await phone.press('Restart Squarely');
  await expect(phone.getButton('Settings')).toBeVisible();
});
