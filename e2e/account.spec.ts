import {createCrewMap} from './support/crew';
import {createEmail, expect, test} from './support/fixtures';
import {openMapDetail} from './support/maps';
import type {Phone} from './support/Phone';
import {DELIVERIES, MEMBER_PLACES} from '../dev/seed/maps';

async function signInWithIssuer(phone: Phone, email: string) {
  phone.page.once('dialog', dialog => dialog.accept(email));
  await phone.press('Continue with Local issuer');
}

test('deleting an account hands its shared map over without its places', async ({
  createUser,
  openPhone,
}) => {
  const owner = await createUser('Aino');
  const member = await createUser('Mika');
  const map = await createCrewMap(owner, [await createUser('Jo'), member]);
  await member.addPlaces(map, MEMBER_PLACES.slice(0, 1));
  const ownerPhone = await openPhone(owner);
  const memberPhone = await openPhone(member);
  await openMapDetail(memberPhone, 'Festival crew');
  await expect(memberPhone.getText('Our blanket')).toBeVisible();

  await ownerPhone.press('Settings');
  await ownerPhone.press('Delete account');
  await ownerPhone.press(/^Festival crew/);
  await ownerPhone.page.getByRole('radio', {name: 'Hand over to Mika'}).click();
  await ownerPhone.press('Delete my account');
  await ownerPhone.press('Delete for good');

  await expect(
    ownerPhone.getText('Your account has been deleted'),
  ).toBeVisible();
  await expect(ownerPhone.getField('Email address')).toHaveValue('');
  await expect(memberPhone.getButton('Invite')).toBeVisible();
  await expect(memberPhone.getText('Shortest bar queue')).toBeVisible();
  await expect(memberPhone.getText('Our blanket')).toBeHidden();
});

test('social sign-in asks a new account for its display name', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await signInWithIssuer(phone, createEmail());

  await expect(phone.getField('Display name')).toHaveValue('');
});

test('social sign-in opens the account with the same verified email', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  await user.createMap(DELIVERIES);
  const phone = await openPhone();

  await signInWithIssuer(phone, user.email);

  await expect(phone.getButton('Deliveries, switch map')).toBeVisible();
});
