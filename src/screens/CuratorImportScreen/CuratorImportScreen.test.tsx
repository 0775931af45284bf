import {screen} from '@testing-library/react-native';
import range from 'lodash/range';

import {press, pressUndo} from '@test/renderApp';
import {MAIN_STAGE, renderCuratorEvent} from '@test/support/curator';
import {pressSearchKey, searchText} from '@test/support/search';

const SITE_GPX = `<gpx xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="60.174" lon="24.946"><name>East block</name><sym>Restroom</sym></wpt>
  <trk><trkseg><trkpt lat="60.174" lon="24.944"/><trkpt lat="60.175" lon="24.945"/></trkseg></trk>
</gpx>`;

async function previewFile(fileName: string, content: string, facilities = []) {
  const context = await renderCuratorEvent({facilities});
  context.services.documentPicker.setFile(fileName, content);
  await press('Import');
  await press('Choose a file');
  await screen.findByRole('heading', {
    name: new RegExp(`${fileName}|That file`),
  });
  return context;
}

function previewRows(rows: string[], facilities = []) {
  return previewFile(
    'site.csv',
    ['name,lat,lon', ...rows].join('\n'),
    facilities,
  );
}

test('imports points as facilities and lines as paths', async () => {
  const {event} = await previewFile('site.gpx', SITE_GPX);

  await press('Import 1 facility and 1 path');

  expect(event).toMatchObject({
    facilities: [
      {name: 'East block', category: 'toilet', lat: 60.174, lon: 24.946},
    ],
    drawnPaths: [
      {
        points: [
          {lat: 60.174, lon: 24.944},
          {lat: 60.175, lon: 24.945},
        ],
      },
    ],
  });
});

test('leaves out the paths when they are unticked', async () => {
  const {event} = await previewFile('site.gpx', SITE_GPX);

  await press(/^1 path/, 'checkbox');
  await press('Import 1 facility');

  expect(event.drawnPaths).toEqual([]);
});

test('removes only the imported records with Undo', async () => {
  const {event} = await previewFile('site.gpx', SITE_GPX, [MAIN_STAGE]);
  await press('Import 1 facility and 1 path');

  await pressUndo();

  expect(event).toMatchObject({facilities: [MAIN_STAGE], drawnPaths: []});
});

test('adds nothing twice when an import is retried', async () => {
  const {server, event} = await previewFile('site.gpx', SITE_GPX);
  server.faults.failNext(
    'POST /curator/events/:id/paths',
    503,
    'service_unavailable',
  );

  await press('Import 1 facility and 1 path');
  await press('Import 1 facility and 1 path');

  expect([event.facilities.length, event.drawnPaths.length]).toEqual([1, 1]);
});

test('imports a point under a category that the curator chose', async () => {
  const {event} = await previewRows(['Dub stage,60.174,24.946']);

  await press(/^Dub stage/);
  await press('Sound system');
  await press('Import 1 facility');

  expect(event.facilities[0].category).toBe('soundSystem');
});

test('counts the points with no category', async () => {
  await previewRows(['Pizza van,60.174,24.946']);

  expect(
    screen.getByText('1 point has no category and is left out.'),
  ).toBeVisible();
});

test('imports a row with no position once it is found in search', async () => {
  const {event} = await previewRows(['North exit,,']);

  await press('Find North exit');
  await searchText('60.174, 24.946');
  await pressSearchKey();
  await press('Import 1 facility');

  expect(event.facilities).toMatchObject([
    {name: 'North exit', lat: expect.closeTo(60.174, 4)},
  ]);
});

test('skips a facility that the event already has', async () => {
  await previewRows(['Main stage,60.1756,24.943'], [MAIN_STAGE]);

  expect(
    screen.getByText('1 item is already on this map, so it is skipped.'),
  ).toBeVisible();
});

test('refuses a file that would pass the facility limit', async () => {
  await previewRows(
    range(2000).map(index => `WC ${index},60.174,24.946`),
    [MAIN_STAGE],
  );

  expect(
    screen.getByText(
      'That would make 2,001 facilities. An event holds up to 2,000.',
    ),
  ).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Import 2,000 facilities'}),
  ).toBeDisabled();
});

test('offers another choice after an unreadable file', async () => {
  await previewFile('site.geojson', '{"type":');

  expect(
    screen.getByRole('button', {name: 'Choose another file'}),
  ).toBeVisible();
});
