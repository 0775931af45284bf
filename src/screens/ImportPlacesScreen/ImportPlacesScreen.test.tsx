import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Account} from '@/api/types';
import {encodeSquareCode, getSquareAt} from '@/square';
import {buildPosition} from '@test/factories';
import type {FakeServices} from '@test/fakes/createFakeServices';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, fillField, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {openMapList} from '@test/support/maps';
import {buildStallsCsv} from '@test/support/placeFiles';

const GATE_SQUARE = getSquareAt({lat: 60.171, lon: 24.941});
const CSV =
  'name,note,lat,lon\nGate,Ring twice,60.171,24.941\nPier,,60.172,24.942';

let server: InMemoryServer;
let account: Account;
let services: FakeServices;

beforeEach(() => {
  server = new InMemoryServer();
  account = server.addUser();
  server.addMap(account, {title: 'Deliveries'});
});

const getServerPlaces = () => [...server.database.places.values()];
const getServerMaps = () => [...server.database.maps.values()];

async function openImport() {
  services = await renderApp({server, account});
  await openMapList();
  await press('Import places');
}

async function openPreview(content = CSV, fileName = 'Summer_trip.csv') {
  await openImport();
  services.documentPicker.setFile(fileName, content);
  await press('Choose a file');
}

describe('choosing a file', () => {
  test('stays on the instructions when the picker is cancelled', async () => {
    await openImport();

    await press('Choose a file');

    expect(screen.getByText('Bring your places with you')).toBeOnTheScreen();
  });

  test('shows that the file is being read', async () => {
    await openImport();
    services.documentPicker.file = {
      fileName: 'a.gpx',
      sizeBytes: 1,
      readBytes: () => new Promise(() => {}),
    };

    await press('Choose a file');

    expect(screen.getByText('Reading a.gpx…')).toBeOnTheScreen();
  });

  test('names the cause when the file is refused', async () => {
    await openPreview('name,lat,lon\nGate,60,171,24,941');

    expect(screen.getByText(/^Row 2 has more values/)).toBeOnTheScreen();
  });

  test('explains a file that cannot be opened', async () => {
    await openImport();
    services.documentPicker.file = {
      fileName: 'a.gpx',
      sizeBytes: 1,
      readBytes: () => Promise.reject(new Error('ENOENT')),
    };

    await press('Choose a file');

    expect(screen.getByText(/^It couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('draws the places without saving them', async () => {
    await openPreview();

    expect(fakeMap.getFeatures('places')).toMatchObject([
      {name: 'Gate'},
      {name: 'Pier'},
    ]);
    expect(getServerPlaces()).toEqual([]);
  });

  test('counts what is shortened or skipped', async () => {
    await openPreview(
      `name,note,wkt\n${'a'.repeat(81)},${'a'.repeat(501)},POINT (1 2)\n,,"LINESTRING (1 2, 3 4)"\n,,"POLYGON ((1 2, 3 4, 5 6, 1 2))"`,
    );

    expect(
      screen.getByText('1 name shortened to 80 characters'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('1 note shortened to 500 characters'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 track skipped')).toBeOnTheScreen();
    expect(screen.getByText('1 shape skipped')).toBeOnTheScreen();
  });

  test('warns of a file that would take a map past 2,000 places', async () => {
    server.addPlace(getServerMaps()[0]!);
    await openPreview(buildStallsCsv(2002));

    await press('Deliveries', 'radio');

    expect(screen.getByText(/the last 3 won’t fit/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Import the first 1,999'}),
    ).toBeEnabled();
  });
});

describe('importing', () => {
  test('saves private places in a new map named after the file', async () => {
    await openPreview();

    await press('Import 2 places');

    const {id: mapId} = getServerMaps().find(
      map => map.title === 'Summer trip',
    )!;
    expect(getServerPlaces()).toMatchObject([
      {
        mapId,
        name: 'Gate',
        note: 'Ring twice',
        visibility: 'private',
        squareCode: encodeSquareCode(GATE_SQUARE),
      },
      {mapId, name: 'Pier', visibility: 'private'},
    ]);
  });

  test('requires a name for a new map', async () => {
    await openPreview();
    await fillField('Map name', ' ');

    await press('Import 2 places');

    expect(screen.getByText('Give this map a name.')).toBeOnTheScreen();
  });

  test('syncs in batches', async () => {
    await openPreview(buildStallsCsv(450));

    await press('Import 450 places');

    expect(getServerPlaces()).toHaveLength(450);
    expect(server.getRequests('POST /places/batch')).toHaveLength(3);
  });

  test('looks up no streets', async () => {
    await openPreview();

    await press('Import 2 places');

    expect(server.getRequests('GET /reverse')).toEqual([]);
  });

  test('shows progress as batches arrive', async () => {
    await openPreview(buildStallsCsv(450));
    const firstReply = server.faults.holdNextReply('POST /places/batch');
    await press('Import 450 places');

    server.faults.holdNextReply('POST /places/batch');
    firstReply.release();
    await advanceTime();

    expect(screen.getByText('200 of 450 synced')).toBeOnTheScreen();
  });

  test('works offline and syncs later', async () => {
    await openPreview();
    act(() => services.network.setOnline(false));
    await press('Import 2 places');
    expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Synced to your account')).toBeOnTheScreen();
  });
});

describe('duplicates', () => {
  beforeEach(() => {
    server.addPlace(getServerMaps()[0]!, {
      name: 'Gate',
      ...buildPosition(GATE_SQUARE),
    });
  });

  test('are skipped by default', async () => {
    await openPreview();

    await press('Import 1 place');

    expect(getServerPlaces()).toMatchObject([{name: 'Gate'}, {name: 'Pier'}]);
  });

  test('can be imported anyway', async () => {
    await openPreview();

    await press(/^Skip 1 duplicate/, 'checkbox');
    await press('Import 2 places');

    expect(getServerPlaces()).toHaveLength(3);
  });
});

describe('Undo', () => {
  test('removes the map that was made for the import', async () => {
    await openPreview();
    await press('Import 2 places');

    await press('Undo import');

    expect(getServerMaps()).toMatchObject([{title: 'Deliveries'}]);
    expect(getServerPlaces()).toEqual([]);
  });

  test('keeps an existing map', async () => {
    await openPreview();
    await press('Deliveries', 'radio');
    await press('Import 2 places');

    await press('Undo import');

    expect(getServerMaps()).toMatchObject([{title: 'Deliveries'}]);
    expect(getServerPlaces()).toEqual([]);
  });

  test('keeps a place that another device added to the new map', async () => {
    await openPreview();
    await press('Import 2 places');
    server.addPlace(getServerMaps()[1]!, {name: 'Tent'});
    await advanceTime(1000);

    await press('Undo import');

    expect(getServerPlaces()).toMatchObject([{name: 'Tent'}]);
  });
});

describe('a row without a position', () => {
  async function findRow(name: string) {
    await press(`Find ${name}`);
    fireEvent.changeText(
      screen.getByDisplayValue(name),
      encodeSquareCode(GATE_SQUARE),
    );
    await press(/Area /);
  }

  beforeEach(() =>
    openPreview('name,note,lat,lon\nKiosk,Cash only,,\nBench,,,'),
  );

  test('joins the import with its own name and note once found', async () => {
    await findRow('Kiosk');

    await press('Import 1 place');

    expect(getServerPlaces()).toMatchObject([
      {
        name: 'Kiosk',
        note: 'Cash only',
        squareCode: encodeSquareCode(GATE_SQUARE),
      },
    ]);
  });

  test('can be found on the same square as another', async () => {
    await findRow('Kiosk');

    await findRow('Bench');

    expect(screen.getByRole('button', {name: 'Import 2 places'})).toBeEnabled();
  });

  test('is not discarded without a question once found', async () => {
    await findRow('Kiosk');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
