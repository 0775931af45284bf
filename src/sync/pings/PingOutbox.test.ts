import {buildPosition} from '@test/factories';
import {flushPromises, setUpCrew} from '@test/server/setUpDevice';

jest.useFakeTimers();

async function setUpSender() {
  jest.setSystemTime(new Date('2027-06-01T12:00:00Z'));
  const {
    server,
    map,
    ownerDevice: sender,
    memberDevice: receiver,
  } = await setUpCrew();
  const {squareCode} = buildPosition();
  return {
    server,
    sender,
    receiver,
    sendPing: (message = 'Here') =>
      sender.session.pingOutbox.send({
        mapId: map.id,
        squareCode,
        message,
        durationMinutes: 15,
      }),
    getOutgoingPings: () => sender.session.pingOutbox.getOutgoingPings(),
  };
}

test('a ping is sending, then sent', async () => {
  const {receiver, sendPing, getOutgoingPings} = await setUpSender();

  sendPing('By the oak');
  expect(getOutgoingPings()).toMatchObject([{status: 'sending'}]);

  await flushPromises();
  expect(getOutgoingPings()).toMatchObject([{status: 'sent'}]);
  expect(receiver.store.getPings()).toMatchObject([
    {message: 'By the oak', senderName: 'Aino'},
  ]);
});

test('expiry counts from the tap when delivery is delayed', async () => {
  const {sender, receiver, sendPing} = await setUpSender();
  sender.goOffline();
  sendPing();
  await jest.advanceTimersByTimeAsync(90_000);

  sender.network.setOnline(true);
  await flushPromises();

  expect(receiver.store.getPings()).toMatchObject([
    {expiresAt: '2027-06-01T12:15:00.000Z'},
  ]);
});

test('an unsent ping fails after two minutes', async () => {
  const {sender, sendPing, getOutgoingPings} = await setUpSender();
  sender.goOffline();
  sendPing();

  await jest.advanceTimersByTimeAsync(119_000);
  expect(getOutgoingPings()).toMatchObject([{status: 'sending'}]);

  await jest.advanceTimersByTimeAsync(2000);
  expect(getOutgoingPings()).toMatchObject([
    {status: 'notSent', errorCode: 'no_connection'},
  ]);
});

test('a failed ping is not sent when the connection returns', async () => {
  const {server, sender, sendPing} = await setUpSender();
  sender.goOffline();
  sendPing();
  await jest.advanceTimersByTimeAsync(121_000);

  await sender.goOnline();

  expect(server.getRequests('POST /pings')).toEqual([]);
});

test('a ping keeps sending after a restart', async () => {
  const {server, sender, sendPing} = await setUpSender();
  sender.goOffline();
  sendPing();
  await sender.restart();

  await sender.goOnline();

  expect(server.database.pings.size).toBe(1);
});

test('a refused ping fails at once', async () => {
  const {server, sendPing, getOutgoingPings} = await setUpSender();
  server.faults.failNext('POST /pings', 404, 'map_not_found');

  sendPing();
  await flushPromises();

  expect(getOutgoingPings()).toMatchObject([
    {status: 'notSent', errorCode: 'map_not_found'},
  ]);
});

test('a ping whose reply was lost shows as sent once it comes back from the server', async () => {
  const {server, sendPing, getOutgoingPings} = await setUpSender();
  server.faults.loseNextReply('POST /pings');

  sendPing();
  await flushPromises();

  expect(getOutgoingPings()).toMatchObject([
    {status: 'sent', errorCode: undefined},
  ]);
});

test('a new ping replaces one that is still in flight', async () => {
  const {server, receiver, sendPing} = await setUpSender();
  const reply = server.faults.holdNextReply('POST /pings');
  sendPing('First');
  await reply.handled;

  sendPing('Second');
  reply.release();
  await flushPromises();

  expect(receiver.store.getPings()).toMatchObject([{message: 'Second'}]);
});

test('a ping cancelled before delivery is never sent', async () => {
  const {server, sender, sendPing} = await setUpSender();
  sender.goOffline();
  sender.session.pingOutbox.cancel(sendPing().id);

  await sender.goOnline();

  expect(server.getRequests('POST /pings')).toEqual([]);
  expect(sender.notices).toEqual([]);
});

test('a ping cancelled offline hides at once and ends for others on reconnecting', async () => {
  const {sender, receiver, sendPing} = await setUpSender();
  const {id} = sendPing();
  await flushPromises();
  sender.goOffline();

  sender.session.pingOutbox.cancel(id);
  expect(sender.store.getPings()).toEqual([]);

  sender.network.setOnline(true);
  await flushPromises();
  expect(receiver.store.getPings()).toEqual([]);
});
