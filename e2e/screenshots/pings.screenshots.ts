import {FESTIVAL_CREW, MEMBER_PLACES} from '../../dev/seed/maps';
import {expect, test} from '../support/fixtures';
import {captureScreen, padMapSeed, padText} from '../support/screenshots';

const BIG_OAK = {lat: 60.17478, lon: 24.94462};
const STATION = {lat: 60.1712, lon: 24.9364};

test('pings of a crew', async ({createUser, openPhone}) => {
  const user = await createUser();
  const mika = await createUser(padText('Mika', 40));
  const jo = await createUser('Jo');
  const map = await user.createMap(padMapSeed(FESTIVAL_CREW));
  await user.addMembers(map, [mika, jo]);
  await mika.addPlaces(map, MEMBER_PLACES);
  await jo.sendPing(map, STATION, padText('Just off the train', 60));
  await mika.sendPing(map, BIG_OAK, padText('By the big oak, come now', 60));
  const phone = await openPhone(user);
  await phone.installClock();
  await captureScreen(phone, 'ping-home');

  await phone.press('Ping');
  await captureScreen(phone, 'ping-choose-square');

  await phone.press('Close');
  await phone.press('1 more ping');
  await captureScreen(phone, 'ping-list');

  await phone.press(/^By the big oak/);
  await captureScreen(phone, 'ping-sheet');

  await phone.press('Ping');
  await phone.getField('Message').fill(padText('On my way', 60));
  await captureScreen(phone, 'ping-composer');

  await phone.setSwitches({isOffline: true});
  await phone.press('Ping 2 people');
  await captureScreen(phone, 'ping-sending');

  await phone.page.clock.fastForward('02:01');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'ping-not-sent');

  await phone.setSwitches({isOffline: false});
  await phone.press('Retry');
  await expect(phone.getText('Ping sent')).toBeVisible();
  await captureScreen(phone, 'ping-sent');

  await phone.press('Done');
  await expect(phone.getButton('Turn on notifications')).toBeVisible();
  await captureScreen(phone, 'ping-notifications');
});

test('the ping button with no crew', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser());
  await phone.press('Ping');
  await captureScreen(phone, 'ping-no-crew');
});
