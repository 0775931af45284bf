import {expect, test} from './support/fixtures';

test('acceptance 7: a 15-minute ping is gone for all members after 16 minutes', async ({
  createUser,
  openPhone,
}) => {
  const sender = await createUser('Aino');
  const member = await createUser('Mika');
  const map = await sender.createMap({
    title: 'Festival crew',
    colour: 'violet',
  });
  await sender.addMembers(map, [member]);
  const senderPhone = await openPhone(sender);
  const phones = [senderPhone, await openPhone(member)];
  for (const phone of phones) {
    await phone.installClock();
  }

  await senderPhone.tapMap({lat: 60.17445, lon: 24.9452});
  await senderPhone.press('Ping');
  await senderPhone.getField('Message').fill('By the big oak');
  await senderPhone.press('Ping 1 person');
  await senderPhone.press('Done');
  await senderPhone.press('Not now');

  for (const phone of phones) {
    await expect(phone.getText('By the big oak')).toBeVisible();
    await phone.page.clock.fastForward('16:00');
    await expect(phone.getText('By the big oak')).toBeHidden();
  }
});
