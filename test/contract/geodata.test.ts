import {
  fetchBasemap,
  fetchReverseResult,
  fetchSearchResults,
} from '@/api/geodata';

import {createClient, signIn} from './backend';

const POSITION = {lat: 60.1716, lon: 24.9454};

test('the basemap needs no token', async () => {
  expect(await fetchBasemap(createClient())).toMatchObject({
    defaultView: {lat: 60.1738, lon: 24.9455, zoom: 15},
  });
});

test('search finds a street by the start of its name', async () => {
  const {client} = await signIn();

  expect(
    await fetchSearchResults(client, {q: 'mikonk', ...POSITION}),
  ).toContainEqual(
    expect.objectContaining({kind: 'street', name: 'Mikonkatu'}),
  );
});

test('reverse lookup names the nearest street', async () => {
  const {client} = await signIn();

  expect(await fetchReverseResult(client, POSITION)).toMatchObject({
    street: 'Mikonkatu',
  });
});
