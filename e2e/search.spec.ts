import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

const YARD = {lat: 60.17168, lon: 24.94566};
const YARD_CODE = 'stealthy.audacious.88.XU093';

async function enterText(phone: Phone, text: string) {
  await phone.press(/^Search for/);
  await phone.page.getByRole('searchbox').fill(text);
}

async function submitText(phone: Phone, text: string) {
  await enterText(phone, text);
  await phone.page.keyboard.press('Enter');
}

/** Copies the address on the Square sheet, and closes the sheet. */
async function copyAddress(phone: Phone): Promise<string> {
  await phone.page.evaluate(() => navigator.clipboard.writeText(''));
  await phone.press('Copy address');
  await phone.press('Close');
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 3: a copied address finds the same square', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  await phone.tapMap(YARD);
  const address = await copyAddress(phone);

  await submitText(phone, address);

  await expect(phone.page.getByTestId('square-highlights')).toBeVisible();
  expect(await copyAddress(phone)).toBe(address);
});

test('acceptance 3: a copied address finds the same square with the map on another continent', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  await phone.tapMap(YARD);
  const address = await copyAddress(phone);
  await submitText(phone, '-33.8568, 151.2153');
  await phone.press('Close');
  expect((await phone.getMapCenter()).lat).toBeCloseTo(-33.857, 2);

  await submitText(phone, address);

  expect(await copyAddress(phone)).toBe(address);
  expect((await phone.getMapCenter()).lat).toBeCloseTo(60.172, 2);
});

test('a misspelled street address is found and saved under its name', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  await enterText(phone, '8 mikonkatuu');

  await phone.press(/^Mikonkatu 8 Address/);
  await phone.press('Save');

  await expect(phone.getField('Name')).toHaveValue('Mikonkatu 8');
});

test('punctuation in the text is only text', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());

  await enterText(phone, "king's (road");

  await expect(phone.getText('Nothing found')).toBeVisible();
});

test('offline, a spoken address resolves while street search says "No connection"', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  await phone.setSwitches({isOffline: true});
  await enterText(phone, 'Stealthy audacious eighty-eight');
  await expect(phone.getText(/^No connection\./)).toBeVisible();

  await phone.press(/^stealthy/);

  expect(await copyAddress(phone)).toBe(YARD_CODE);
});
