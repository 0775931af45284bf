import sortBy from 'lodash/sortBy';
import * as v from 'valibot';

import type {GuidePage} from '@/api/guides';
import {MAX_INTRODUCTION_LENGTH} from '@/api/limits';
import type {Guide, GuidePlace, GuideSummary} from '@/api/types';
import {getBboxOfPoints} from '@/geo';

import {type Database, generateToken, type StoredMap} from '../Database';
import {
  createTextSchema,
  HttpError,
  NO_CONTENT,
  parseBody,
  respond,
  type Routes,
} from '../http';
import {changeMapKind, revokeInvites} from '../writes';
import {checkNoOtherMembers} from './maps';

const PAGE_SIZE = 20;

const publicationSchema = v.object({
  placeIds: v.array(v.string()),
  introduction: createTextSchema(0, MAX_INTRODUCTION_LENGTH),
  listed: v.boolean(),
});

function getPublicPlaces(database: Database, mapId: string): GuidePlace[] {
  return sortBy(database.getPlaces(mapId), place => place.guideIndex)
    .filter(place => place.visibility === 'public')
    .map(({id, squareCode, lat, lon, name, note, street}) => ({
      id,
      squareCode,
      lat,
      lon,
      name,
      note,
      street,
    }));
}

function summarizeGuide(database: Database, map: StoredMap): GuideSummary {
  const places = getPublicPlaces(database, map.id);
  return {
    slug: map.shareSlug ?? '',
    title: map.title,
    colour: map.colour,
    introduction: map.introduction,
    authorName: database.getDisplayName(map.ownerId),
    placeCount: places.length,
    bbox: getBboxOfPoints(places),
  };
}

function requireLinkedMap(database: Database, slug: string): StoredMap {
  const map = [...database.maps.values()].find(
    ({shareSlug}) => shareSlug === slug,
  );
  if (!map) {
    throw new HttpError(404, 'not_found');
  }
  return map;
}

export const guideRoutes: Routes = {
  'POST /maps/:id/share-link': ({database, requireUser}, mapId) => {
    const map = database.requireOwnMap(mapId, requireUser().id);
    map.shareSlug ??= generateToken();
    return respond(database.describeMap(map));
  },

  'POST /maps/:id/share-link/reset': ({database, requireUser}, mapId) => {
    const map = database.requireOwnMap(mapId, requireUser().id);
    map.shareSlug = generateToken();
    return respond(database.describeMap(map));
  },

  'POST /maps/:id/publish': ({database, body, requireUser}, mapId) => {
    const map = database.requireOwnMap(mapId, requireUser().id);
    const {placeIds, introduction, listed} = parseBody(publicationSchema, body);
    checkNoOtherMembers(database, mapId);
    revokeInvites(database, mapId);
    changeMapKind(database, map, 'publicGuide');
    map.introduction = introduction;
    map.listed = listed;
    map.shareSlug ??= generateToken();
    for (const place of database.getPlaces(mapId)) {
      if (placeIds.includes(place.id)) {
        place.visibility = 'public';
        place.guideIndex = placeIds.indexOf(place.id);
      }
    }
    return respond(database.describeMap(map));
  },

  'POST /maps/:id/unpublish': ({database, requireUser}, mapId) => {
    const map = database.requireOwnMap(mapId, requireUser().id);
    if (map.kind === 'publicGuide') {
      changeMapKind(database, map, 'personal');
      map.shareSlug = null;
      map.listed = false;
    }
    return respond(database.describeMap(map));
  },

  'GET /guides': ({database, query, requireUser}) => {
    requireUser();
    const page = Number(query.page ?? 1);
    const guides = [...database.maps.values()]
      .filter(
        map =>
          map.listed &&
          map.title.toLowerCase().includes(query.q?.toLowerCase() ?? ''),
      )
      .map(map => summarizeGuide(database, map))
      .filter(guide => guide.placeCount > 0);
    return respond<GuidePage>({
      guides: guides.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
      nextPage: guides.length > page * PAGE_SIZE ? page + 1 : null,
    });
  },

  'GET /guides/:slug': ({database}, slug) => {
    const map = requireLinkedMap(database, slug);
    return respond<Guide>({
      ...summarizeGuide(database, map),
      isGuide: map.kind === 'publicGuide',
      places: getPublicPlaces(database, map.id),
    });
  },

  'POST /guides/:slug/reports': ({database, requireUser}, slug) => {
    requireUser();
    requireLinkedMap(database, slug);
    return NO_CONTENT;
  },
};
