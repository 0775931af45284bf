import {randomUUID} from 'node:crypto';

import {createEvent, fetchCuratorEvent, startPackBuild} from '@/api/curator';
import {createInvite, joinMap} from '@/api/invites';

import {EditLoad} from './EditLoad';
import {FaultStack} from './FaultStack';
import {waitUntil} from './waitUntil';
import {generateEmail} from '../contract/backend';
import {getTimestamp} from '../contract/fixtures';
import {buildPosition} from '../factories';

const ROUNDS_PER_PHASE = 8;
// Keeps a repeated ping under the server's limit of 12 a minute.
const PING_INTERVAL_MS = 6000;

let stack: FaultStack;
let load: EditLoad | undefined;

beforeAll(async () => {
  stack = await FaultStack.start();
});
afterEach(() => load?.stop());
afterAll(() => stack?.stop());

/** Each starts an outage, and resolves to the function that ends it. */
const OUTAGES: Record<string, () => Promise<() => unknown>> = {
  'the server': () => stack.backend.processes.kill('server'),
  Redis: () => stack.redis.kill('redis'),
  'every database connection': async () => {
    await stack.backend.terminateDatabaseConnections();
    // A second time, for the connections that replaced them.
    return () => stack.backend.terminateDatabaseConnections();
  },
};

/** An owner with two devices, and a member with one. */
async function setUpCrew() {
  const ownerEmail = generateEmail();
  const phone = await stack.startDevice(ownerEmail);
  const tablet = await stack.startDevice(ownerEmail);
  const memberPhone = await stack.startDevice();
  const map = phone.maps.create({title: 'Crew', colour: 'red'});
  const invite = await phone.session.engine.runOnline(() =>
    createInvite(phone.session.client, map.id),
  );
  await joinMap(memberPhone.session.client, invite.token);
  const devices = [phone, tablet, memberPhone];
  await Promise.all(devices.map(device => device.sync()));
  return {phone, memberPhone, devices, mapId: map.id};
}

function waitForRounds(editLoad: EditLoad): Promise<void> {
  const expectedCount = editLoad.roundCount + ROUNDS_PER_PHASE;
  return waitUntil(() =>
    expect(editLoad.roundCount).toBeGreaterThanOrEqual(expectedCount),
  );
}

describe.each(Object.entries(OUTAGES))('after killing %s', (_, startOutage) => {
  test('every device has each edit exactly once', async () => {
    const {devices, mapId} = await setUpCrew();
    const editLoad = (load = new EditLoad(devices, mapId));

    await waitForRounds(editLoad);
    const endOutage = await startOutage();
    await waitForRounds(editLoad);
    await endOutage();
    await waitForRounds(editLoad);
    editLoad.stop();

    await waitUntil(() => {
      for (const device of devices) {
        expect(device.store.getQueuedEdits()).toEqual([]);
        expect(device.getPlaceNames()).toEqual({
          Crew: editLoad.getExpectedNames(device),
        });
      }
    });
  });

  test('sockets deliver pings again', async () => {
    const {phone, memberPhone, mapId} = await setUpCrew();
    const {squareCode} = buildPosition();
    const handlePing = jest.fn();
    memberPhone.session.subscribeToPings(handlePing);

    const endOutage = await startOutage();
    await endOutage();

    await waitUntil(() => {
      phone.session.pingOutbox.send({
        mapId,
        squareCode,
        message: '',
        durationMinutes: 15,
      });
      expect(handlePing).toHaveBeenCalled();
    }, PING_INTERVAL_MS);
  });
});

describe('a pack build', () => {
  async function setUpEvent() {
    const email = generateEmail();
    await stack.backend.runManageCommand('grant_curator', email);
    const {client} = (await stack.startDevice(email)).session;
    const {id} = await createEvent(client, randomUUID(), {
      title: 'Park Festival',
      startsAt: getTimestamp(0),
      endsAt: getTimestamp(60),
      timeZone: 'Europe/Helsinki',
      bbox: [24.9352, 60.1642, 24.9534, 60.1791],
    });
    return {
      startBuild: () => startPackBuild(client, id),
      waitForEvent: (expected: object) =>
        waitUntil(async () =>
          expect(await fetchCuratorEvent(client, id)).toMatchObject(expected),
        ),
    };
  }

  test('publishes once after its worker is killed', async () => {
    const {startBuild, waitForEvent} = await setUpEvent();
    await startBuild();
    await waitForEvent({build: {status: 'running'}});

    const restartWorker = await stack.backend.processes.kill('worker');
    await waitForEvent({version: 0, build: {status: 'running'}});
    restartWorker();

    await waitForEvent({version: 1, build: {status: 'succeeded'}});
  });

  test('publishes once after Redis loses its task', async () => {
    const {startBuild, waitForEvent} = await setUpEvent();
    const restartWorker = await stack.backend.processes.kill('worker');
    await startBuild();

    const restartRedis = await stack.redis.kill('redis');
    restartRedis();
    restartWorker();

    await waitForEvent({version: 1, build: {status: 'succeeded'}});
  });
});
