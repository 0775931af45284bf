import fc from 'fast-check';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import {ApiError} from '@/api/ApiError';
import {buildPlaceDraft, buildSquare} from '@test/factories';
import {stopAllDevices, TestDevice} from '@test/server/TestDevice';

import {backend, signIn} from './backend';

/** What the user did, from which the places that must exist afterwards follow. */
interface History {
  savedIds: string[];
  deletedIds: string[];
  /** Places in a map that was deleted, which the server may refuse. */
  possiblyDeletedIds: string[];
}

type Action = (device: TestDevice, choice: number, history: History) => unknown;

/** One of `items`, or none if it is empty. */
const choose = <Item>(items: Item[], choice: number) =>
  items.filter((_, index) => index === choice % items.length);
const chooseMapIds = ({store}: TestDevice, choice: number) =>
  choose(store.getMaps(), choice).map(map => map.id);
const choosePlaceIds = ({store}: TestDevice, choice: number) =>
  choose(sortBy(store.getAllPlaces(), 'name'), choice).map(place => place.id);

const ACTIONS = {
  save: (device, choice, history) => {
    const draft = buildPlaceDraft({name: `Place ${choice}`});
    history.savedIds.push(
      device.places.save(draft, chooseMapIds(device, choice)[0]).id,
    );
  },
  saveToDefaultMap: (device, choice, history) =>
    history.savedIds.push(
      device.places.save(buildPlaceDraft({name: `Place ${choice}`})).id,
    ),
  rename: (device, choice) =>
    choosePlaceIds(device, choice).forEach(id =>
      device.places.update(id, {name: `Name ${choice}`}),
    ),
  moveToSquare: (device, choice) =>
    choosePlaceIds(device, choice).forEach(id =>
      device.places.update(id, {square: buildSquare(choice % 10)}),
    ),
  moveToMap: (device, choice) =>
    chooseMapIds(device, choice).forEach(mapId =>
      device.places.moveToMap(choosePlaceIds(device, choice), mapId),
    ),
  delete: (device, choice, history) =>
    device.places
      .delete(choosePlaceIds(device, choice))
      .forEach(place => history.deletedIds.push(place.id)),
  createMap: (device, choice) =>
    device.maps.create({title: `Map ${choice}`, colour: 'red'}),
  renameMap: (device, choice) =>
    chooseMapIds(device, choice).forEach(id =>
      device.maps.update(id, {title: `Title ${choice}`}),
    ),
  reverseMaps: ({maps, store}) =>
    maps.reorder(
      store
        .getMaps()
        .map(map => map.id)
        .reverse(),
    ),
  deleteMap: (device, choice, history) => {
    for (const mapId of chooseMapIds(device, choice)) {
      history.possiblyDeletedIds.push(
        ...device.store.getPlaces(mapId).map(place => place.id),
      );
      device.maps.delete(mapId);
    }
  },
  restart: device => device.restart(),
  connectBriefly: async device => {
    await device.goOnline();
    device.goOffline();
  },
  connectUntilReplyIsLost: async (device, choice) => {
    const {interceptors} = device.session.client;
    let replyCount = 0;
    const interceptorId = interceptors.response.use(response => {
      replyCount += 1;
      if (replyCount > choice % 4) {
        throw new ApiError('no_connection', 'The reply was lost.');
      }
      return response;
    });
    await device.goOnline();
    device.goOffline();
    interceptors.response.eject(interceptorId);
  },
} satisfies Record<string, Action>;

const stepsArbitrary = fc.array(
  fc.record({
    isFirstDevice: fc.boolean(),
    actionName: fc.constantFrom(
      ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
    ),
    choice: fc.nat(999),
  }),
  {maxLength: 80, size: 'max'},
);

function readState({store}: TestDevice) {
  return {
    maps: store.getMaps(),
    places: sortBy(store.getAllPlaces(), 'id'),
    queue: store.getQueuedEdits(),
  };
}

test('two devices that edit offline converge without losing or reviving a place', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const credentials = await signIn();
    const firstDevice = await TestDevice.start(backend, credentials);
    const secondDevice = await TestDevice.start(backend, credentials);
    const history: History = {
      savedIds: [],
      deletedIds: [],
      possiblyDeletedIds: [],
    };
    firstDevice.goOffline();
    secondDevice.goOffline();

    for (const {isFirstDevice, actionName, choice} of steps) {
      await ACTIONS[actionName](
        isFirstDevice ? firstDevice : secondDevice,
        choice,
        history,
      );
    }
    await firstDevice.goOnline();
    await secondDevice.goOnline();
    await firstDevice.sync();

    const serverState = readState(await TestDevice.start(backend, credentials));
    const placeIds = serverState.places.map(place => place.id);
    expect(readState(firstDevice)).toEqual(serverState);
    expect(readState(secondDevice)).toEqual(serverState);
    expect(intersection(placeIds, history.deletedIds)).toEqual([]);
    expect(
      difference(
        history.savedIds,
        placeIds,
        history.deletedIds,
        history.possiblyDeletedIds,
      ),
    ).toEqual([]);
  });

  await fc.assert(property.afterEach(stopAllDevices), {
    seed: 20_270_109,
    numRuns: backend.adapter ? 150 : 25,
  });
}, 300_000);
