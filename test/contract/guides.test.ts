import {randomUUID} from 'node:crypto';

import {
  fetchGuide,
  fetchGuides,
  publishGuide,
  reportGuide,
  unpublishGuide,
} from '@/api/guides';
import {createInvite} from '@/api/invites';
import {createShareLink, resetShareLink} from '@/api/maps';

import {createClient, signIn} from './backend';
import {addMap, addPlace, setUpSharedMap} from './fixtures';

async function setUpGuide({listed = false} = {}) {
  const {client} = await signIn();
  const map = await addMap(client, {title: randomUUID()});
  const sauna = await addPlace(client, map.id, {name: 'Sauna'});
  const cafe = await addPlace(client, map.id, {name: 'Cafe'});
  await addPlace(client, map.id, {name: 'Home'});
  const {shareSlug} = await publishGuide(client, map.id, {
    placeIds: [cafe.id, sauna.id],
    introduction: '',
    listed,
  });
  return {client, map, slug: shareSlug!};
}

test("a guide shows the chosen places in the author's order", async () => {
  const {slug} = await setUpGuide();

  expect(await fetchGuide(createClient(), slug)).toMatchObject({
    isGuide: true,
    places: [{name: 'Cafe'}, {name: 'Sauna'}],
  });
});

test('a listed guide is in the directory', async () => {
  const {client, map, slug} = await setUpGuide({listed: true});

  expect(await fetchGuides(client, {q: map.title})).toMatchObject({
    guides: [{slug, placeCount: 2}],
    nextPage: null,
  });
});

test('an unlisted guide is not in the directory', async () => {
  const {client, map} = await setUpGuide();

  expect(await fetchGuides(client, {q: map.title})).toMatchObject({guides: []});
});

test.each([
  ['unpublishing', unpublishGuide],
  ['resetting the link', resetShareLink],
])('%s ends the old link', async (_, endLink) => {
  const {client, map, slug} = await setUpGuide();

  await endLink(client, map.id);

  await expect(fetchGuide(createClient(), slug)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a guide takes no invites', async () => {
  const {client, map} = await setUpGuide();

  await expect(createInvite(client, map.id)).rejects.toMatchObject({
    code: 'map_kind_conflict',
  });
});

test('a reader can report a guide', async () => {
  const {slug} = await setUpGuide();
  const {client} = await signIn();

  await expect(
    reportGuide(client, slug, {reason: 'spam'}),
  ).resolves.toBeUndefined();
});

test("a shared map's link shows no crew place", async () => {
  const {owner, map} = await setUpSharedMap();
  await addPlace(owner.client, map.id, {visibility: 'crew'});

  const {shareSlug} = await createShareLink(owner.client, map.id);

  expect(await fetchGuide(createClient(), shareSlug!)).toMatchObject({
    isGuide: false,
    places: [],
    bbox: null,
  });
});
