import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

const YARD = {lat: 60.17167, lon: 24.94568};
const ADDRESS = /^[a-z]+ · [a-z]+ · \d+$/;

async function openSpotLevel(phone: Phone) {
  await phone.press('Pick a square');
  await expect(phone.getText('Drag, then tap one')).toBeVisible();
  // Each position is well inside its cell, since a pixel covers 90 m at first.
  await phone.tapMap({lat: 60.15, lon: 25});
  await phone.tapMap({lat: 60.175, lon: 24.955});
  await phone.tapMap({lat: 60.172, lon: 24.9463});
  await expect(phone.getText('Tap, or hold and slide')).toBeVisible();
}

test('acceptance 11: tapping region, sector, patch and spot opens the Square sheet', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  await openSpotLevel(phone);

  await phone.tapMap(YARD);

  await expect(phone.getButton('stealthy · audacious · 88')).toBeVisible();
  await expect(phone.getButton('Save')).toBeVisible();
});

test('releasing a slide selects the square whose address was showing', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  const {mouse} = phone.page;
  await openSpotLevel(phone);
  await phone.waitForMap();
  await mouse.move(100, 300);
  await mouse.down();
  const startAddress = await phone.getText(ADDRESS).innerText();
  await mouse.move(260, 380);
  await expect(phone.getText(ADDRESS)).not.toHaveText(startAddress);
  const endAddress = await phone.getText(ADDRESS).innerText();

  await mouse.up();

  await expect(phone.getButton(endAddress)).toBeVisible();
});

test('dragging at the region level pans without choosing', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  const {mouse} = phone.page;
  await phone.press('Pick a square');
  await expect(phone.getText('Drag, then tap one')).toBeVisible();
  await phone.waitForMap();

  await mouse.move(60, 300);
  await mouse.down();
  await mouse.move(330, 300, {steps: 5});
  await mouse.up();

  expect((await phone.getMapCenter()).lon).toBeLessThan(24.8);
  await expect(phone.getButton('Change region')).toBeHidden();
});
